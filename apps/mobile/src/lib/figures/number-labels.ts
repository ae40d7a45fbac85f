const MIN_PLAIN_MAGNITUDE = 1e-4;
const MAX_PLAIN_MAGNITUDE = 1e10;
/** Hides binary rounding, as in 0.1 + 0.2. */
const MAX_SIGNIFICANT_DIGITS = 12;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Intl throws on a malformed tag, and only the language and region affect separators. */
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{2})?\b/i;

function formatExponent(exponent: number): string {
  return String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/**
 * Returns a formatter for the `values` of one axis or chart. It uses the separators of the lesson's
 * language, because "1,500" means one and a half in German.
 */
export function createNumberFormatter(
  values: number[],
  languageTag: string,
  useGrouping = true,
): (value: number) => string {
  const numberFormat = new Intl.NumberFormat(LOCALE_PATTERN.exec(languageTag)?.[0] ?? 'en', {
    maximumSignificantDigits: MAX_SIGNIFICANT_DIGITS,
    numberingSystem: 'latn',
    useGrouping,
  });
  const hasHugeValue = values.some((value) => Math.abs(value) >= MAX_PLAIN_MAGNITUDE);

  function formatMagnitude(magnitude: number): string {
    const [mantissa = 0, exponent = 0] = magnitude
      .toExponential(MAX_SIGNIFICANT_DIGITS - 1)
      .split('e')
      .map(Number);
    const isScientific = exponent !== 0 && (hasHugeValue || magnitude < MIN_PLAIN_MAGNITUDE);
    if (!isScientific) return numberFormat.format(magnitude);
    return `${numberFormat.format(mantissa)}×10${formatExponent(exponent)}`;
  }

  return (value) => (value < 0 ? '−' : '') + formatMagnitude(Math.abs(value));
}
