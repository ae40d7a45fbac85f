import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, PAGE_MARGIN, RADII, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { getDirectionStyle } from '@/lib/text-style';

interface SearchBarProps {
  value: string;
  onChangeText: (value: string) => void;
  onCancel: () => void;
}

export function SearchBar({ value, onChangeText, onCancel }: SearchBarProps) {
  const colors = useColors();
  const inputRef = useRef<TextInputInstance>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, { backgroundColor: colors.surface }]}>
        <Search size={19} color={colors.textSecondary} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search lessons"
          placeholder="Search lessons"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          value={value}
          onChangeText={onChangeText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.input, { color: colors.textPrimary }, getDirectionStyle(value)]}
        />
        {value !== '' && (
          <IconButton
            icon={CircleX}
            label="Clear search"
            variant="plain"
            iconSize={18}
            iconColor="textSecondary"
            onPress={clearText}
          />
        )}
      </View>
      <PressableScale onPress={onCancel} style={styles.cancel}>
        <Text variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Cancel
        </Text>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
  },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingStart: 14, borderRadius: RADII.round },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 0,
    paddingHorizontal: SPACING.sm,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  cancel: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
