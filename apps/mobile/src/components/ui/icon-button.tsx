import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { getHitSlop, MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { getButtonAppearance, type ButtonVariant } from './button-appearance';
import { PressableScale, type PressableScaleProps } from './pressable-scale';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
  iconSize?: number;
  iconColor?: ColorToken;
  isIconFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'floating',
  size = MIN_TOUCH_TARGET,
  iconSize = 21,
  iconColor,
  isIconFilled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const colors = useColors();
  const appearance = getButtonAppearance(variant, Boolean(pressableProps.disabled), colors);
  const color = colors[iconColor ?? appearance.contentColor];

  return (
    <PressableScale
      aria-label={label}
      hitSlop={getHitSlop(size)}
      {...pressableProps}
      style={[styles.button, { width: size, height: size }, appearance.containerStyle, style]}
    >
      <Icon size={iconSize} color={color} fill={isIconFilled ? color : 'none'} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
