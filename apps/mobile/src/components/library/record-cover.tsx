import { LessonCover } from '@/components/art/lesson-cover';
import { getTheme } from '@/constants/themes';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';

export const ROW_COVER_WIDTH = 62;

/** The cover of a stored lesson. */
export function RecordCover({ record, width = ROW_COVER_WIDTH }: { record: LessonRecord; width?: number }) {
  const { lessons } = useAppData();
  const { title, themeId, sequenceNumber, coverImageName } = record;
  return (
    <LessonCover
      theme={getTheme(themeId)}
      title={title}
      width={width}
      issueLabel={`No. ${sequenceNumber}`}
      imageSource={coverImageName && lessons.getImageUri(record.id, coverImageName)}
    />
  );
}
