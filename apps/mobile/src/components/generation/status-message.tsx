import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import type { GenerationState } from '@/data/generation/generation-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useImageRetryCode } from '@/hooks/use-generation-progress';

import { describeStatus } from './status-descriptions';

interface StatusMessageProps {
  state: GenerationState;
  failedPanelCount: number;
  isCompact: boolean;
}

export function StatusMessage({ state, failedPanelCount, isCompact }: StatusMessageProps) {
  const imageRetryCode = useImageRetryCode(state.record.id);
  const { title, errorMessage, advice } = describeStatus(state, { failedPanelCount, imageRetryCode });
  const errorColor = state.phase === 'failed' ? 'danger' : 'warning';
  useAnnouncement(errorMessage ? `${title}. ${errorMessage}. ${advice}` : title);

  return (
    <Transition key={title} style={[styles.message, { gap: isCompact ? SPACING.xs : SPACING.sm }]}>
      <Text variant={isCompact ? 'title2' : 'title1'} role="heading" align="center">
        {title}
      </Text>
      <View style={styles.details}>
        {errorMessage ? (
          <Text variant="label" color={errorColor} role="alert" align="center">
            {errorMessage}
          </Text>
        ) : null}
        <Text variant="callout" color="textSecondary" align="center">
          {advice}
        </Text>
      </View>
    </Transition>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'stretch' },
  details: { gap: 2 },
});
