import { useValue } from '@legendapp/state/react';
import FileUp from 'lucide-react-native/icons/file-up';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { DISABLED_OPACITY, PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { areAllPhotosBlank, type Draft, MAX_FOCUS_LENGTH } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';

import { CreateHeader } from './create-header';
import { FileSource } from './file-source';
import { FocusTopics } from './focus-topics';
import { LessonOptionsRow } from './lesson-options-row';
import { PastedNotesCard } from './pasted-notes-card';
import { PromptField } from './prompt-field';
import { PromptSuggestions } from './prompt-suggestions';
import { useFieldScroll } from './use-field-scroll';

const EXPANDED_FOCUS_HEIGHT = 132;

const SOURCE_OPTIONS = [
  { value: 'file', label: 'Upload file', icon: FileUp },
  { value: 'prompt', label: 'Ask', icon: MessageCircleQuestionMark },
] as const;

function FormRow({ disabled, style, ...viewProps }: ViewProps & { disabled: boolean }) {
  return (
    <View aria-disabled={disabled} {...viewProps} style={[styles.row, disabled && styles.disabled, style]} />
  );
}

interface CreateFormProps {
  theme: Theme;
  disabled: boolean;
}

export function CreateForm({ theme, disabled }: CreateFormProps) {
  const { updateDraft, photoProblem$ } = useAppData().draft;
  const { sourceType, file, photos, pastedNotes, focus } = useDraft();
  const photoProblem = useValue(photoProblem$);
  const hasFileBanner = Boolean(file?.rejection ?? photoProblem) || areAllPhotosBlank(photos);
  const invalidField = sourceType === 'file' && hasFileBanner ? 'file' : null;
  const { scrollViewProps, storeFieldLayout, editedField, setEditedField } = useFieldScroll(invalidField);
  const [wasFocusEdited, setWasFocusEdited] = useState(false);
  const isFocusExpanded = wasFocusEdited || focus !== '';

  // The header says why the form is disabled.
  useEffect(() => {
    if (disabled) scrollViewProps.ref.current?.scrollTo({ y: 0, animated: false });
  }, [disabled, scrollViewProps.ref]);

  useEffect(() => {
    if (disabled && editedField !== null) Keyboard.dismiss();
  }, [disabled, editedField]);

  function selectSourceType(nextSourceType: Draft['sourceType']): void {
    // A focused input emits no blur event when it unmounts.
    setEditedField(null);
    Keyboard.dismiss();
    updateDraft({ sourceType: nextSourceType });
  }

  return (
    <ScrollView
      {...scrollViewProps}
      testID="create-form"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {/* Scrolls with the fields, so that it leaves them room above the keyboard. */}
      <CreateHeader theme={theme} />
      <SegmentedControl
        label="Source"
        options={SOURCE_OPTIONS}
        value={sourceType}
        onChange={selectSourceType}
        disabled={disabled}
        style={styles.row}
      />
      {sourceType === 'file' && (
        <FormRow disabled={disabled} onLayout={(event) => storeFieldLayout('file', event)}>
          <FileSource theme={theme} disabled={disabled} />
        </FormRow>
      )}
      {sourceType === 'prompt' && pastedNotes && (
        <FormRow disabled={disabled}>
          <PastedNotesCard notes={pastedNotes} theme={theme} disabled={disabled} />
        </FormRow>
      )}
      {sourceType === 'prompt' && !pastedNotes && (
        <>
          <FormRow disabled={disabled} onLayout={(event) => storeFieldLayout('prompt', event)}>
            <PromptField
              disabled={disabled}
              isEditing={editedField === 'prompt'}
              onFocus={() => setEditedField('prompt')}
              onBlur={() => setEditedField(null)}
            />
          </FormRow>
          <FormRow disabled={disabled}>
            <PromptSuggestions theme={theme} disabled={disabled} />
          </FormRow>
        </>
      )}
      <FormRow disabled={disabled}>
        <LessonOptionsRow disabled={disabled} />
      </FormRow>
      <FormRow testID="focus-row" disabled={disabled} onLayout={(event) => storeFieldLayout('focus', event)}>
        <TextField
          label="Focus"
          isOptional
          placeholder="Anything to spend more time on?"
          multiline
          minHeight={isFocusExpanded ? EXPANDED_FOCUS_HEIGHT : undefined}
          maxCharacterCount={MAX_FOCUS_LENGTH}
          readOnly={disabled}
          value={focus}
          onChangeText={(text) => updateDraft({ focus: text })}
          onFocus={() => {
            setEditedField('focus');
            setWasFocusEdited(true);
          }}
          onBlur={() => setEditedField(null)}
        />
      </FormRow>
      {isFocusExpanded && (
        <FormRow disabled={disabled} style={styles.topics}>
          <FocusTopics theme={theme} disabled={disabled} />
        </FormRow>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
  row: { gap: SPACING.sm, marginTop: SPACING.lg, marginHorizontal: PAGE_MARGIN },
  topics: { marginTop: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
