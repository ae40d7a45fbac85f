import { useValue } from '@legendapp/state/react';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { GuideMessage } from '@/components/art/guide-message';
import { Banner } from '@/components/ui/banner';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { areAllPhotosBlank, type Draft, needsPageChoice } from '@/data/draft/draft';
import type { DraftReadProblem } from '@/data/draft/draft-state';
import type { FileRejection } from '@/data/sources/file-rejections';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useCourse } from '@/hooks/use-courses';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessonRecord } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { isolateText } from '@/lib/text';

import { EditingCard } from './editing-card';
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
  read_failed: {
    title: 'Your phone’s storage couldn’t be read',
    message: 'If you started something here, reopen the app to get it back. Starting again replaces it.',
  },
};

const ACCEPTED_LINE = 'Got it. Anything I should focus on?';

const REJECTION_LINES: Record<FileRejection, string> = {
  too_large: 'That one’s too heavy. Got a smaller file?',
  source_too_large: 'That’s a whole book. Got just a chapter?',
  unsupported_type: 'I can’t open that one. Got it as a PDF?',
  legacy_format: 'That’s an old format. Got it as a PDF?',
  unreadable_file: 'That one won’t open. Got another copy?',
  password_protected: 'That one’s locked. Got an open copy?',
  empty: 'That one’s all blank. Got another file?',
  empty_source: 'Nothing to read there. Got anything else?',
  not_utf8: 'I can’t make out these letters.',
};

function getGuideLine({ sourceType, file, photos, pastedNotes }: Draft): string {
  const document = sourceType === 'file' ? file : pastedNotes;
  if (document?.rejection) return REJECTION_LINES[document.rejection];
  if (sourceType === 'prompt') return document ? ACCEPTED_LINE : 'What would you like to understand today?';
  if (file && needsPageChoice(file)) return 'That’s a whole book! Which part do you need?';
  if (areAllPhotosBlank(photos)) return REJECTION_LINES.empty_source;
  if (photos.length > 1) return 'Got them. Are the pages in order?';
  return file || photos.length === 1 ? ACCEPTED_LINE : 'Hand me your notes. I’ll find the story.';
}

function GuideLine({ theme }: { theme: Theme }) {
  const text = getGuideLine(useDraft());
  const { isLargeText } = usePageMetrics();
  // Beside the avatar, large text fits one word on a line and pushes the form out of view.
  return isLargeText ? <CaptionBox text={text} /> : <GuideMessage theme={theme} text={text} />;
}

/** Names the course that the new lesson joins, if any. */
function CourseNotice() {
  const { updateDraft } = useAppData().draft;
  const { surface } = useColors();
  const course = useCourse(useDraft().courseId);
  if (!course) return null;

  return (
    <Notice
      icon={Folder}
      message={`This lesson joins ${isolateText(course.name)}`}
      action={{ label: 'Don’t add', onPress: () => updateDraft({ courseId: null }) }}
      style={{ backgroundColor: surface }}
    />
  );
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
