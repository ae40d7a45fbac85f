import { useState } from 'react';

import { LessonTextForm } from '@/components/corrections/lesson-text-form';
import { createNarrationField } from '@/components/corrections/narration-field';
import { type FormField, FormModal } from '@/components/ui/form-modal';
import { MAX_REDRAW_INSTRUCTION_LENGTH } from '@/data/generation/image-generator';
import { applyFigureTexts } from '@/data/lessons/content-edits';
import { MAX_BUBBLE_LENGTH, MAX_CAPTION_LENGTH, type Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonTheme } from '@/hooks/use-lesson';

import { createFigureFields } from './figure-fields';
import { useRedrawPanel } from './use-redraw-panel';

const MAX_BUBBLE_COUNT = 3;

/**
 * Returns the bubbles of `panel`, with empty ones in which a removed bubble can be written again.
 * A single bubble has one on each side, because the removed one can have been before or after it.
 */
function listBubbleSlots(
  { bubbles, shot }: Pick<Panel, 'bubbles' | 'shot'>,
  characterNames: string[],
): Panel['bubbles'] {
  const [firstBubble] = bubbles;
  if (!firstBubble) return characterNames.map((speaker) => ({ speaker, text: '' }));
  if (bubbles.length >= MAX_BUBBLE_COUNT) return bubbles;
  if (bubbles.length > 1) return [...bubbles, { speaker: firstBubble.speaker, text: '' }];
  // A close-up shows only one character.
  const otherName =
    shot === 'close_up' ? undefined : characterNames.find((name) => name !== firstBubble.speaker);
  const emptyBubble = { speaker: otherName ?? firstBubble.speaker, text: '' };
  return [emptyBubble, firstBubble, emptyBubble];
}

type TextFieldName = 'caption' | 'slideCaption' | 'narration' | `bubble-${number}`;

interface PanelFormProps {
  panel: Panel;
  onClose: () => void;
}

function createBubbleField(
  { speaker, text }: Panel['bubbles'][number],
  slotIndex: number,
): FormField<TextFieldName> {
  const emptyLabel = `Add a ${slotIndex === 0 ? 'first' : 'last'} bubble for ${speaker}`;
  return {
    name: `bubble-${slotIndex}`,
    label: text ? `${speaker} says` : emptyLabel,
    initialValue: text,
    placeholder: text ? 'Leave empty to remove this bubble' : undefined,
    maxCharacterCount: MAX_BUBBLE_LENGTH,
    multiline: true,
    isOptional: true,
  };
}

export function PanelTextForm({ panel, onClose }: PanelFormProps) {
  const { lessons } = useAppData();
  const characterNames = useLessonTheme(panel.lessonId).characters.map(({ name }) => name);
  // The saved bubbles must not rearrange the fields while the form closes.
  const [bubbleSlots] = useState(() => listBubbleSlots(panel, characterNames));
  const subject = `panel ${panel.order + 1}`;

  const createCaptionField = (name: 'caption' | 'slideCaption', label: string): FormField<TextFieldName> => ({
    name,
    label,
    initialValue: panel[name],
    maxCharacterCount: MAX_CAPTION_LENGTH,
    multiline: true,
  });

  function saveText(values: Record<TextFieldName, string>): Promise<void> {
    const { caption, slideCaption, narration } = values;
    const bubbles = bubbleSlots.map((bubble, slotIndex) => ({
      ...bubble,
      text: values[`bubble-${slotIndex}`] ?? bubble.text,
    }));
    return lessons.editPanel(panel.lessonId, panel.id, { caption, bubbles, slideCaption, narration });
  }

  return (
    <LessonTextForm
      lessonId={panel.lessonId}
      subject={subject}
      title={`Edit ${subject}`}
      fields={[
        createCaptionField('caption', 'Caption'),
        ...bubbleSlots.map(createBubbleField),
        createCaptionField('slideCaption', 'In the slideshow'),
        createNarrationField(panel.narration),
      ]}
      onSave={saveText}
      onClose={onClose}
    />
  );
}

export function FigureTextForm({ panel: { id, lessonId, figure }, onClose }: PanelFormProps) {
  const { lessons } = useAppData();
  if (!figure) return null;

  return (
    <LessonTextForm
      lessonId={lessonId}
      subject="the figure"
      title="Edit figure"
      description={
        figure.kind === 'equations' ? 'An equation that you change is shown as plain text.' : undefined
      }
      fields={createFigureFields(figure)}
      onSave={(values) => lessons.editPanel(lessonId, id, { figure: applyFigureTexts(figure, values) })}
      onClose={onClose}
    />
  );
}

export function PanelRedrawForm({ panel, onClose }: PanelFormProps) {
  const { generator } = useAppData();
  const redrawPanel = useRedrawPanel(panel);

  return (
    <FormModal
      title={`Redraw panel ${panel.order + 1}`}
      description="Nothing changes until the new picture is ready."
      fields={[
        {
          name: 'instruction',
          label: 'What should change?',
          initialValue: generator.getRedrawInstruction(panel.id),
          placeholder: 'For example: show it from closer up',
          maxCharacterCount: MAX_REDRAW_INSTRUCTION_LENGTH,
          multiline: true,
          isOptional: true,
        },
      ]}
      saveLabel="Redraw"
      onSave={({ instruction }) => redrawPanel(instruction)}
      onClose={onClose}
    />
  );
}
