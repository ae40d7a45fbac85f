import escapeHtml from 'escape-html';

const SOURCE = Symbol('source');

/** HTML, SVG or CSS source. Only the `markup` tag can create it. */
export interface Markup {
  readonly [SOURCE]: string;
}

type MarkupValue = Markup | string | number | null | MarkupValue[];

export function serializeMarkup(value: MarkupValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  if (Array.isArray(value)) return value.map(serializeMarkup).join('');
  return value[SOURCE];
}

/** A template tag that escapes every interpolated string. Attribute values must be quoted. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeMarkup(values[index] ?? null));
  return { [SOURCE]: parts.join('') };
}
