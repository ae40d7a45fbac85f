import { useValue } from '@legendapp/state/react';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorBanner } from '@/components/ui/error-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { isCardAdded } from '@/data/explanations/explanation-subject';
import { getCards } from '@/data/lessons/deck-schemas';
import type { Explanation } from '@/data/lessons/explanation-schemas';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { announceMessage } from '@/lib/announce';

const CARD_ADDED_MESSAGE = 'Added to your flashcards';

export function ExplanationActions({ panel, explanation }: { panel: Panel; explanation: Explanation }) {
  const { lessonId } = panel;
  const { explanations, flashcards } = useAppData();
  const colors = useColors();
  const deckState = useValue(() => flashcards.deckStates$[lessonId]?.get());
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  const isAdded = isCardAdded(explanation, getCards(deckState));
  const buttonStyle = { backgroundColor: colors.surfaceSelected };

  useEffect(() => {
    void flashcards.loadDeck(lessonId);
  }, [flashcards, lessonId]);

  function addCard(): void {
    setSaveError(null);
    explanations.addCard(panel, explanation).then(() => announceMessage(CARD_ADDED_MESSAGE), setSaveError);
  }

  function deleteExplanation(): void {
    setSaveError(null);
    explanations.deleteExplanation(panel, explanation.id).catch(setSaveError);
  }

  return (
    <>
      {saveError ? <ErrorBanner error={saveError} /> : null}
      <View style={styles.row}>
        {isAdded && (
          <>
            <Check size={18} color={colors.success} />
            <Text variant="label" color="success" style={styles.addedMessage}>
              {CARD_ADDED_MESSAGE}
            </Text>
          </>
        )}
        {deckState && explanation.card && !isAdded && (
          <Button
            label="Make this a card"
            icon={Layers}
            variant="tonal"
            size="small"
            onPress={addCard}
            style={[styles.addButton, buttonStyle]}
          />
        )}
        <IconButton
          icon={Trash2}
          label="Delete answer"
          variant="tonal"
          size={36}
          iconSize={18}
          iconColor="textSecondary"
          onPress={() => setIsDeleteDialogOpen(true)}
          style={[styles.deleteButton, buttonStyle]}
        />
      </View>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          icon={Trash2}
          title="Delete this answer?"
          message={isAdded ? 'The card you made from it stays in your flashcards.' : 'This can’t be undone.'}
          confirmLabel="Delete"
          onConfirm={deleteExplanation}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  addedMessage: { flex: 1 },
  addButton: { flexShrink: 1 },
  deleteButton: { marginLeft: 'auto' },
});
