import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { MODAL_SHADOW } from '@/constants/shadows';
import { useColors } from '@/hooks/use-colors';

import { ModalFrame, type ModalContainerProps } from './modal-frame';
import { Text } from './text';
import { Transition } from './transition';

const DIALOG_WIDTH = 318;
const HIDDEN_SCALE = 0.94;
const ILLUSTRATION_OVERLAP = 72;

export interface DialogProps extends ModalContainerProps {
  message?: string;
  /** Shown above the title in a red circle. */
  icon?: LucideIcon;
  /** Art that extends above the dialog's top edge, such as a cover. */
  illustration?: ReactNode;
}

export function Dialog({
  modal,
  title,
  message,
  icon: Icon,
  illustration,
  footer,
  onRequestClose,
  children,
}: DialogProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingTop = illustration ? ILLUSTRATION_OVERLAP : 0;

  return (
    <ModalFrame
      modal={modal}
      label={title}
      onRequestClose={onRequestClose ?? modal.dismiss}
      style={{ justifyContent: 'center', marginBottom: insets.bottom }}
    >
      <Transition
        isVisible={modal.phase === 'open'}
        hiddenScale={HIDDEN_SCALE}
        durationName="scrim"
        style={styles.dialog}
      >
        {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
        <View style={[styles.card, { paddingTop, backgroundColor: colors.surfaceElevated }]}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {Icon && (
              <View style={[styles.iconCircle, { backgroundColor: colors.dangerSurface }]}>
                <Icon size={24} color={colors.danger} />
              </View>
            )}
            <View style={styles.heading}>
              <Text variant="title2" role="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text variant="callout" color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </Transition>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, width: '100%', maxWidth: DIALOG_WIDTH },
  illustration: {
    zIndex: 1,
    alignSelf: 'center',
    marginBottom: -ILLUSTRATION_OVERLAP,
    transform: [{ rotate: '-4deg' }],
  },
  card: { flexShrink: 1, borderRadius: RADII.modal, boxShadow: MODAL_SHADOW },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  heading: { gap: SPACING.sm },
  iconCircle: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADII.round },
  footer: { padding: SPACING.xl, paddingTop: SPACING.lg },
});
