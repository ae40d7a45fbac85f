import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInputInstance, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { describeError } from '@/data/errors/error-descriptions';
import { type ModalController, useModal } from '@/hooks/use-modal';
import { playHaptic } from '@/lib/haptics';
import { countCharacters } from '@/lib/text';

import { Banner } from './banner';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { ConfirmDialog } from './confirm-dialog';
import { Dialog } from './dialog';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

const MULTILINE_MIN_HEIGHT = 104;
const PARAGRAPH_MIN_HEIGHT = 200;
const PARAGRAPH_CHARACTER_COUNT = 120;
/** From this many fields, a multiline field is only as tall as its text. */
const COMPACT_FIELD_COUNT = 4;

export interface FormField<Name extends string = string> {
  name: Name;
  label: string;
  initialValue: string;
  maxCharacterCount: number;
  placeholder?: string;
  multiline?: boolean;
  isOptional?: boolean;
  isLabelHidden?: boolean;
  /** Receives the trimmed value. A message is shown under the field and prevents saving. */
  getError?: (value: string) => string | undefined;
}

export interface FormModalProps<Name extends string> {
  presentation?: 'sheet' | 'dialog';
  title: string;
  description?: string;
  fields: FormField<Name>[];
  saveLabel?: string;
  /** Focuses the first field when the form opens. Defaults to true if it is the only one. */
  autoFocus?: boolean;
  /** Controls below the fields, whose state the caller holds. */
  children?: ReactNode;
  hasChildChanges?: boolean;
  /** Renders a further action below the fields. */
  renderAction?: (modal: ModalController) => ReactNode;
  /** Receives the trimmed values. If it rejects, the form stays open and shows the failure. */
  onSave: (values: Record<Name, string>) => Promise<unknown> | void;
  onClose: () => void;
}

function getMultilineMinHeight(initialValue: string): number {
  return initialValue.length > PARAGRAPH_CHARACTER_COUNT ? PARAGRAPH_MIN_HEIGHT : MULTILINE_MIN_HEIGHT;
}

function isValueValid(field: FormField, value: string): boolean {
  if (value === '') return Boolean(field.isOptional);
  return countCharacters(value) <= field.maxCharacterCount && !field.getError?.(value);
}

/** A form of text fields with Cancel and Save. It asks before discarding changes. */
export function FormModal<Name extends string>({
  presentation = 'sheet',
  title,
  description,
  fields,
  saveLabel = 'Save',
  autoFocus = fields.length === 1,
  children,
  hasChildChanges = false,
  renderAction,
  onSave,
  onClose,
}: FormModalProps<Name>) {
  const inputRef = useRef<TextInputInstance>(null);
  const modal = useModal(onClose, () => inputRef.current?.focus());
  const [editedValues, setEditedValues] = useState<Record<string, string>>({});
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const getTrimmedValue = (field: FormField) => (editedValues[field.name] ?? field.initialValue).trim();
  const isValid = fields.every((field) => isValueValid(field, getTrimmedValue(field)));
  const hasChanges = fields.some((field) => getTrimmedValue(field) !== field.initialValue.trim());

  async function saveValues(): Promise<void> {
    if (!isValid || isSaving) return;
    const values = Object.fromEntries(fields.map((field) => [field.name, getTrimmedValue(field)]));
    setIsSaving(true);
    setSaveError(null);
    try {
      await onSave(values as Record<Name, string>);
      modal.dismiss();
    } catch (error) {
      playHaptic('error');
      setSaveError(error);
      setIsSaving(false);
    }
  }

  function requestClose(): void {
    if (isSaving) return;
    if (hasChanges || hasChildChanges) setIsConfirmingDiscard(true);
    else modal.dismiss();
  }

  const Container = presentation === 'dialog' ? Dialog : Sheet;
  const footer = (
    <View style={styles.footer}>
      {saveError !== null && (
        <Banner
          tone="danger"
          title="Couldn’t save your changes"
          message={`Your text is still here. ${describeError(saveError).advice}`}
        />
      )}
      <ButtonRow>
        <Button label="Cancel" variant="tonal" size="dialog" onPress={requestClose} />
        <Button
          label={saveLabel}
          size="dialog"
          disabled={!isValid}
          isLoading={isSaving}
          onPress={() => void saveValues()}
        />
      </ButtonRow>
    </View>
  );

  return (
    <Container modal={modal} title={title} footer={footer} onRequestClose={requestClose}>
      {description ? (
        <Text variant="callout" color="textSecondary" align="center">
          {description}
        </Text>
      ) : null}
      {fields.map(({ name, initialValue, getError, ...fieldProps }, fieldIndex) => (
        <TextField
          key={name}
          {...fieldProps}
          value={editedValues[name] ?? initialValue}
          error={
            !fieldProps.isOptional && editedValues[name]?.trim() === ''
              ? 'This can’t be empty.'
              : getError?.((editedValues[name] ?? initialValue).trim())
          }
          minHeight={
            fieldProps.multiline && fields.length < COMPACT_FIELD_COUNT
              ? getMultilineMinHeight(initialValue)
              : undefined
          }
          ref={autoFocus && fieldIndex === 0 ? inputRef : undefined}
          enterKeyHint={fieldProps.multiline ? undefined : 'done'}
          onChangeText={(value) => setEditedValues((current) => ({ ...current, [name]: value }))}
          onSubmitEditing={fieldProps.multiline ? undefined : () => void saveValues()}
        />
      ))}
      {children}
      {renderAction?.(modal)}
      {/* iOS presents a second modal only from inside the first. */}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed won’t be saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={modal.dismiss}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md },
});
