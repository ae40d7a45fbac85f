import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { formatNumber } from '@/lib/format';
import { countCharacters } from '@/lib/text';
import { getDirectionStyle } from '@/lib/text-style';

import { Text, TextSpan } from './text';

const BORDER_WIDTH = 1.5;
const MIN_INPUT_HEIGHT = 52 - 2 * BORDER_WIDTH;
/** A taller field would push its counter and error behind the keyboard. */
const MAX_INPUT_WINDOW_RATIO = 0.26;
const MAX_PINNED_INPUT_HEIGHT = 110;

interface CharacterCounterProps {
  count: number;
  maxCount: number;
}

function CharacterCounter({ count, maxCount }: CharacterCounterProps) {
  return (
    <Text
      variant="footnote"
      color={count > maxCount ? 'danger' : 'textSecondary'}
      align="right"
      style={styles.counter}
    >
      {`${formatNumber(count)} / ${formatNumber(maxCount)}`}
    </Text>
  );
}

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'ref'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  /** Shows a counter of the trimmed text. Longer text is kept and marked as an error. */
  maxCharacterCount?: number;
  error?: string;
  minHeight?: number;
  /** An icon button inside the field, beside its first line. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  isOptional = false,
  maxCharacterCount,
  error,
  minHeight,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  const maxHeight = Math.max(minHeight ?? 0, MAX_INPUT_WINDOW_RATIO * windowHeight);
  const [isFocused, setIsFocused] = useState(false);

  const characterCount = countCharacters(value.trim());
  const hasLimit = maxCharacterCount !== undefined;
  const lengthError =
    hasLimit && characterCount > maxCharacterCount
      ? `Shorten this to ${formatNumber(maxCharacterCount)} characters.`
      : undefined;
  const errorMessage = error ?? lengthError;
  useAnnouncement(errorMessage);

  const counter = hasLimit && <CharacterCounter count={characterCount} maxCount={maxCharacterCount} />;
  const focusColor = isFocused ? colors.textPrimary : colors.surface;
  const borderColor = errorMessage ? colors.danger : focusColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
            {isOptional && (
              <TextSpan color="textSecondary" style={styles.optional}>
                {' (optional)'}
              </TextSpan>
            )}
          </Text>
          {counter}
        </View>
      )}
      <View style={[styles.box, { minHeight, borderColor, backgroundColor: colors.surface }]}>
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && [styles.multilineInput, { maxHeight }],
            trailing ? styles.inputBesideButton : null,
            { color: colors.textPrimary },
            getDirectionStyle(value),
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {hasLimit && isLabelHidden && inputProps.multiline && (
          <View style={styles.innerCounter}>{counter}</View>
        )}
      </View>
      {hasLimit && isLabelHidden && !inputProps.multiline && <View style={styles.note}>{counter}</View>}
      {errorMessage ? (
        <Text variant="footnote" color="danger" role="alert" style={styles.note}>
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  label: { flex: 1 },
  optional: { fontWeight: '400' },
  box: { borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
  input: {
    flexGrow: 1,
    minHeight: MIN_INPUT_HEIGHT,
    paddingVertical: 14 - BORDER_WIDTH,
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  // iOS misplaces the text of a single-line input that has a lineHeight.
  multilineInput: { lineHeight: 24, textAlignVertical: 'top' },
  // Such a field is pinned above the keyboard, so it must stay short.
  inputBesideButton: { maxHeight: MAX_PINNED_INPUT_HEIGHT, paddingRight: MIN_INPUT_HEIGHT },
  trailing: {
    position: 'absolute',
    right: 0,
    width: MIN_INPUT_HEIGHT,
    height: MIN_INPUT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  counter: { fontVariant: ['tabular-nums'] },
  innerCounter: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  note: { paddingHorizontal: SPACING.xs },
});
