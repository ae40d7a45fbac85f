import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useColors, useThemeColors } from '@/hooks/use-colors';

import { STEP_STATUS_LABELS, type StepDescription } from './step-descriptions';
import { STEP_ICON_SIZE, StepIcon } from './step-icon';

const CONNECTOR_WIDTH = 2;
const CONNECTOR_HEIGHT = 14;
const COMPACT_CONNECTOR_HEIGHT = 4;

function getAccessibleLabel({ label, status, detail }: StepDescription): string {
  const statusLabel = STEP_STATUS_LABELS[status];
  return detail && detail !== statusLabel
    ? `${label}: ${statusLabel}, ${detail}`
    : `${label}: ${statusLabel}`;
}

interface StepRowProps {
  step: StepDescription;
  theme: Theme;
  hasConnector: boolean;
  isCompact: boolean;
}

function StepRow({ step, theme, hasConnector, isCompact }: StepRowProps) {
  const colors = useColors();
  const { themeText } = useThemeColors(theme);
  const isPending = step.status === 'pending';
  const isCurrent = !isPending && step.status !== 'done';
  const detailColors = {
    done: colors.textSecondary,
    pending: colors.textSecondary,
    running: themeText,
    retrying: colors.warning,
    paused: colors.warning,
    interrupted: colors.warning,
    failed: colors.danger,
  };
  const connectorStyle = {
    height: isCompact ? COMPACT_CONNECTOR_HEIGHT : CONNECTOR_HEIGHT,
    backgroundColor: isPending ? colors.border : colors.textPrimary,
  };

  return (
    <View accessible role="listitem" aria-label={getAccessibleLabel(step)}>
      {hasConnector && <View style={[styles.connector, connectorStyle]} />}
      <View style={styles.row}>
        <StepIcon step={step} ringColor={themeText} />
        <View style={styles.text}>
          <Text
            variant={isCurrent ? 'headline' : 'rowLabel'}
            color={isPending ? 'textSecondary' : 'textPrimary'}
          >
            {step.label}
          </Text>
          {step.detail ? (
            <Text
              variant={isCurrent ? 'label' : 'footnote'}
              style={[isCurrent && styles.currentDetail, { color: detailColors[step.status] }]}
            >
              {step.detail}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

interface StepListProps extends Pick<StepRowProps, 'theme' | 'isCompact'> {
  steps: StepDescription[];
}

export function StepList({ steps, ...rowProps }: StepListProps) {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <StepRow key={step.label} {...rowProps} step={step} hasConnector={index > 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: 338, paddingHorizontal: SPACING.sm },
  connector: {
    width: CONNECTOR_WIDTH,
    marginVertical: 4,
    marginLeft: (STEP_ICON_SIZE - CONNECTOR_WIDTH) / 2,
    borderRadius: RADII.round,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  currentDetail: { fontVariant: ['tabular-nums'] },
});
