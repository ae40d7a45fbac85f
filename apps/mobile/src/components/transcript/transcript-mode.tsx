import { useState } from 'react';

import { LessonTextForm } from '@/components/corrections/lesson-text-form';
import { createNarrationField } from '@/components/corrections/narration-field';
import { ComicContinuation } from '@/components/generation/comic-continuation';
import { ModeList, type ModeProps } from '@/components/lesson/mode-list';
import { MAX_HEADING_LENGTH, MAX_TEXT_LENGTH, type Section } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useOutline } from '@/hooks/use-lesson';

import { TranscriptSection } from './transcript-section';

const ESTIMATED_SECTION_HEIGHT = 300;

function SectionForm({ section, onClose }: { section: Section; onClose: () => void }) {
  const { lessons } = useAppData();

  return (
    <LessonTextForm
      lessonId={section.lessonId}
      subject={`chapter ${section.order + 1}`}
      title={`Edit chapter ${section.order + 1}`}
      fields={[
        {
          name: 'heading',
          label: 'Heading',
          initialValue: section.heading,
          maxCharacterCount: MAX_HEADING_LENGTH,
        },
        {
          name: 'bodyText',
          label: 'Text',
          initialValue: section.bodyText,
          maxCharacterCount: MAX_TEXT_LENGTH,
          multiline: true,
        },
        createNarrationField(section.narration),
      ]}
      onSave={(text) => lessons.editSection(section.lessonId, section.id, text)}
      onClose={onClose}
    />
  );
}

export function TranscriptMode({ lessonId, sectionId, scrollState$ }: ModeProps) {
  const sections = useOutline(lessonId).map((entry) => entry.section);
  const [editedSection, setEditedSection] = useState<Section | null>(null);

  return (
    <>
      <ModeList
        lessonId={lessonId}
        scrollState$={scrollState$}
        initialIndex={sections.findIndex((section) => section.id === sectionId)}
        data={sections}
        footer={<ComicContinuation lessonId={lessonId} />}
        estimatedItemSize={ESTIMATED_SECTION_HEIGHT}
        alwaysRender={{ top: sections.length }}
        renderItem={({ item, index }) => (
          <TranscriptSection
            section={item}
            hasDivider={index < sections.length - 1}
            onEdit={setEditedSection}
          />
        )}
      />
      {editedSection && <SectionForm section={editedSection} onClose={() => setEditedSection(null)} />}
    </>
  );
}
