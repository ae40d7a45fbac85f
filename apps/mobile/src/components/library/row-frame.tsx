import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { ROW_COVER_WIDTH } from './record-cover';

export const ROW_HEIGHT = 112;
export const ROW_COVER_HEIGHT = 93;

const MORE_BUTTON_SIZE = 32;
/** Below this page width, at font scale 1, a button beside the text leaves the text too little room. */
const MIN_INLINE_BUTTON_PAGE_WIDTH = 360;
/** Below this page width, at font scale 1, text beside a cover would break inside words. */
const MIN_COVER_PAGE_WIDTH = 190;

interface RowFrameProps extends PropsWithChildren {
  /** Names the more button. */
  title: string;
  cover: ReactNode;
  button?: ReactNode;
  onPress: () => void;
  onShowActions: () => void;
}

/** The layout of a row in the Library or in search results. `children` are its lines of text. */
export function RowFrame({ title, cover, button, onPress, onShowActions, children }: RowFrameProps) {
  const { pageWidth, fontScale } = usePageMetrics();
  const isButtonInline = pageWidth / fontScale >= MIN_INLINE_BUTTON_PAGE_WIDTH;
  const hasCover = pageWidth / fontScale >= MIN_COVER_PAGE_WIDTH;
  const textInset = hasCover ? ROW_COVER_WIDTH + SPACING.lg : 0;

  return (
    <View testID="lesson-row" style={styles.frame}>
      <View style={styles.row}>
        <PressableScale onPress={onPress} onLongPress={onShowActions} style={styles.pressable}>
          {hasCover && cover}
          <View style={styles.text}>{children}</View>
        </PressableScale>
        {isButtonInline && button}
        <IconButton
          icon={Ellipsis}
          label={`More actions for ${title}`}
          variant="plain"
          size={MORE_BUTTON_SIZE}
          iconColor="textSecondary"
          onPress={onShowActions}
        />
      </View>
      {button && !isButtonInline ? (
        <View style={[styles.stackedButton, { paddingStart: textInset }]}>{button}</View>
      ) : null}
      <View style={styles.divider}>
        <Divider inset={textInset} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The more button's icon, not its touch area, aligns with the page margin.
  frame: { paddingStart: PAGE_MARGIN, paddingEnd: SPACING.sm },
  divider: { marginEnd: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  pressable: { flex: 1, minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md, paddingEnd: SPACING.xs },
  stackedButton: { alignItems: 'flex-start', paddingBottom: SPACING.md },
});
