import { useState } from 'react';

import { ComicContinuation } from '@/components/generation/comic-continuation';
import { ModeList, type ModeProps } from '@/components/lesson/mode-list';
import { FormModal } from '@/components/ui/form-modal';
import { MAX_HEADING_LENGTH, MAX_TEXT_LENGTH, type Section } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useOutline } from '@/hooks/use-lesson';

import { TranscriptSection } from './transcript-section';

const ESTIMATED_SECTION_HEIGHT = 300;

function SectionForm({ section, onClose }: { section: Section; onClose: () => void }) {
  const { lessons } = useAppData();

  return (
    <FormModal
      title={`Edit section ${section.order + 1}`}
      description="Audio and the slideshow will use your text."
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
