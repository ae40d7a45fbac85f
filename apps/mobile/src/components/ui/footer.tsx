import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_COLUMN_STYLE, PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useBottomInsets } from '@/hooks/use-bottom-insets';
import { useKeyboardVisible } from '@/hooks/use-keyboard-visible';

import { BottomFade } from './bottom-fade';

export const FOOTER_FADE_HEIGHT = SPACING.xl;

interface FooterProps extends PropsWithChildren {
  isAboveTabBar?: boolean;
  /** Fades out the scrolling content above. */
  hasFade?: boolean;
}

/** Pins a screen's main actions. Render it as the last child of Screen, after content with `flex: 1`. */
export function Footer({ isAboveTabBar = false, hasFade = true, children }: FooterProps) {
  const { pageInset, barInset } = useBottomInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const bottomInset = isAboveTabBar ? barInset : pageInset;

  return (
    <View style={[styles.footer, { paddingBottom: isKeyboardVisible ? SPACING.md : bottomInset }]}>
      {hasFade && <BottomFade style={styles.fade} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...PAGE_COLUMN_STYLE, gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  fade: { top: -FOOTER_FADE_HEIGHT, height: FOOTER_FADE_HEIGHT },
});
