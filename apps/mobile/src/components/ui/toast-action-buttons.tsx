import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

const ACTION_TOAST_DURATION_MS = 8_000;

export interface ToastAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/**
 * Dismisses its toast after a press, a timeout, or a navigation to a screen whose controls it could cover.
 * With a screen reader, a button replaces the last two.
 */
export function ToastActionButtons({ action, onDismiss }: { action: ToastAction; onDismiss: () => void }) {
  const colors = useColors();
  const isScreenReaderEnabled = useValue(useAppData().system.isScreenReaderEnabled$);
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);

  useEffect(() => {
    if (isScreenReaderEnabled) return;
    const timeoutId = setTimeout(onDismiss, pathname === initialPathname ? ACTION_TOAST_DURATION_MS : 0);
    return () => clearTimeout(timeoutId);
  }, [action, initialPathname, isScreenReaderEnabled, onDismiss, pathname]);

  function handlePress(): void {
    onDismiss();
    action.onPress();
  }

  return (
    <>
      <View style={[styles.divider, { backgroundColor: colors.textInverse }]} />
      <PressableScale onPress={handlePress} style={styles.button}>
        {action.icon && <action.icon size={18} color={colors.textInverse} />}
        <Text
          variant="label"
          color="textInverse"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {action.label}
        </Text>
      </PressableScale>
      {isScreenReaderEnabled && (
        <PressableScale aria-label="Dismiss message" onPress={onDismiss} style={styles.button}>
          <X size={18} color={colors.textInverse} />
        </PressableScale>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, height: 20, marginStart: SPACING.sm, opacity: 0.3 },
  button: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 170,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
