import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_TARGET, PAGE_MARGIN, SPACING } from '@/constants/layout';

interface PanelActionsProps {
  /** Completes the buttons' accessible names, for example "panel 3". */
  subject: string;
  onOpenOptions?: () => void;
}

/** The row of buttons under a panel or a figure. */
export function PanelActions({ subject, onOpenOptions }: PanelActionsProps) {
  return (
    <View style={styles.row}>
      {onOpenOptions && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${subject}`}
          variant="tonal"
          size={32}
          iconSize={18}
          iconColor="textSecondary"
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
});
