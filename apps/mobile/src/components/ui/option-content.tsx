import type { LucideIcon } from 'lucide-react-native';

import type { ColorToken } from '@/constants/colors';
import { MAX_BAR_FONT_SCALE, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

export interface SelectableOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface OptionContentProps {
  option: SelectableOption<unknown>;
  color: ColorToken;
  iconSize: number;
  textVariant: TextVariant;
  maxFontScale?: number;
}

/** The icon and label of a tab or segment. */
export function OptionContent({
  option,
  color,
  iconSize,
  textVariant,
  maxFontScale = MAX_BAR_FONT_SCALE,
}: OptionContentProps) {
  const colors = useColors();
  const { icon: Icon, label } = option;
  return (
    <>
      {Icon && <Icon size={iconSize} color={colors[color]} />}
      <Text variant={textVariant} color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </>
  );
}
