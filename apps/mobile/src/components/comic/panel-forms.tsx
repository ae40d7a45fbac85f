import { type FormField, FormModal } from '@/components/ui/form-modal';
import { MAX_REDRAW_INSTRUCTION_LENGTH } from '@/data/generation/image-generator';
import { MAX_BUBBLE_LENGTH, MAX_CAPTION_LENGTH, type Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';

import { useRedrawPanel } from './use-redraw-panel';

type TextFieldName = 'caption' | `bubble-${number}`;

interface PanelFormProps {
  panel: Panel;
  onClose: () => void;
}

export function PanelTextForm({ panel, onClose }: PanelFormProps) {
  const { lessons } = useAppData();
  const captionField: FormField<TextFieldName> = {
    name: 'caption',
    label: 'Caption',
    initialValue: panel.caption,
    maxCharacterCount: MAX_CAPTION_LENGTH,
    multiline: true,
  };
  const bubbleFields = panel.bubbles.map(({ speaker, text }, bubbleIndex): FormField<TextFieldName> => ({
    name: `bubble-${bubbleIndex}`,
    label: `${speaker} says`,
    initialValue: text,
    placeholder: 'Leave empty to remove this bubble',
    maxCharacterCount: MAX_BUBBLE_LENGTH,
    multiline: true,
    isOptional: true,
  }));

  function saveText(values: Record<TextFieldName, string>): Promise<void> {
    const bubbles = panel.bubbles.map((bubble, bubbleIndex) => ({
      ...bubble,
      text: values[`bubble-${bubbleIndex}`] ?? bubble.text,
    }));
    return lessons.editPanel(panel.lessonId, panel.id, { caption: values.caption, bubbles });
  }

  return (
    <FormModal
      title={`Edit panel ${panel.order + 1}`}
      description="The slideshow will show and read your text."
      fields={[captionField, ...bubbleFields]}
      onSave={saveText}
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
