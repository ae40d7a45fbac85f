import { useValue } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { GuideMessage } from '@/components/art/guide-message';
import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { DraftReadProblem } from '@/data/draft/draft-state';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessonRecord } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { CourseNotice } from './course-notice';
import { EditingCard } from './editing-card';
import { getGuideLine } from './guide-lines';
import { ProviderNotice } from './provider-notice';

const READ_PROBLEM_TEXTS: Record<DraftReadProblem, { title: string; message: string }> = {
  corrupt: {
    title: 'What you started here was damaged',
    message: 'Check what’s left, and add anything that’s missing.',
  },
  files_missing: {
    title: 'Notes that you added here are gone',
    message: 'They’re no longer on this phone. Add them again.',
  },
  newer: {
    title: 'What you started here needs a newer Panelwise',
    message: 'Update the app to get it back. Starting again replaces it.',
  },
};

function GuideLine({ theme }: { theme: Theme }) {
  const text = getGuideLine(useDraft());
  const { isLargeText } = usePageMetrics();
  // Beside the avatar, large text fits one word on a line and pushes the form out of view.
  return isLargeText ? <CaptionBox text={text} /> : <GuideMessage theme={theme} text={text} />;
}

export function CreateHeader({ theme }: { theme: Theme }) {
  const isOnline = useIsOnline();
  const { hasSaveFailed$, readProblem$ } = useAppData().draft;
  const hasSaveFailed = useValue(hasSaveFailed$);
  const readProblem = useValue(readProblem$);
  const replacedRecord = useLessonRecord(useDraft().replacedLessonId ?? '');
  return (
    <>
      <View style={styles.titleRow}>
        <ScreenTitle title="Create" />
        <ProviderNotice style={styles.notice} />
      </View>
      <View style={styles.guide}>
        {!isOnline && <OfflineBanner />}
        {replacedRecord && <EditingCard record={replacedRecord} />}
        {isOnline && !replacedRecord && !readProblem && <GuideLine theme={theme} />}
        {readProblem && <Banner tone="warning" {...READ_PROBLEM_TEXTS[readProblem]} />}
        <CourseNotice />
        {hasSaveFailed && (
          <Banner
            tone="warning"
            title="Your phone couldn’t save this draft"
            message="It stays here until you close the app. Free up some storage space to keep it."
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  notice: { flexShrink: 1, marginHorizontal: PAGE_MARGIN },
  guide: {
    minHeight: 92,
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    marginHorizontal: PAGE_MARGIN,
  },
});
