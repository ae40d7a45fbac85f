import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredScrollView } from '@/components/ui/centered-scroll-view';
import { Footer, FOOTER_FADE_HEIGHT } from '@/components/ui/footer';
import { MessageBlock } from '@/components/ui/message-block';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { CardText, Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { announceMessage } from '@/lib/announce';
import { formatNumber } from '@/lib/format';

import { AddCardForm, EditCardForm } from './card-forms';
import { CardRow } from './card-row';
import { ExportSheet } from './export-sheet';

const ESTIMATED_ROW_HEIGHT = 89;
const FILTERS = ['all', 'again', 'known', 'new'] as const;
const FILTER_TEXTS = {
  all: { label: 'All', emptyMessage: 'Tap “Add card” to write your own.' },
  again: { label: 'Again', emptyMessage: 'Cards you mark “Again” show up here.' },
  known: { label: 'Known', emptyMessage: 'Cards you mark “Known” show up here.' },
  new: { label: 'New', emptyMessage: 'Cards you haven’t practiced yet show up here.' },
};

type CardFilter = (typeof FILTERS)[number];

function filterCards(cards: Flashcard[], filter: CardFilter): Flashcard[] {
  return filter === 'all' ? cards : cards.filter((card) => (card.lastResult ?? 'new') === filter);
}

/** The cards of one deck, filtered by their last result, with the forms that add and edit one. */
export function CardList({ lessonId, cards }: { lessonId: string; cards: Flashcard[] }) {
  const { flashcards } = useAppData();
  const isNarrow = useIsNarrow();
  const listRef = useRef<LegendListRef>(null);
  const [filter, setFilter] = useState<CardFilter>('all');
  const [openModal, setOpenModal] = useState<'add' | 'export' | null>(null);
  const [editedCard, setEditedCard] = useState<Flashcard | null>(null);
  const [addedCardId, setAddedCardId] = useState<string | null>(null);
  const visibleCards = filterCards(cards, filter);
  const closeModal = () => setOpenModal(null);
  const filterOptions = FILTERS.map((value) => {
    const { label } = FILTER_TEXTS[value];
    // A narrow segment has no room for the count.
    return {
      value,
      label: isNarrow ? label : `${label} ${formatNumber(filterCards(cards, value).length)}`,
    };
  });

  useEffect(() => {
    // An animated scroll stops at the estimated end, short of the new row.
    if (addedCardId) void listRef.current?.scrollToEnd({ animated: false });
  }, [addedCardId]);

  async function addCard(text: CardText): Promise<void> {
    setAddedCardId(await flashcards.addCard(lessonId, text));
    if (filter !== 'new') setFilter('all');
    announceMessage('Card added');
  }

  return (
    <>
      <SegmentedControl
        label="Cards to show"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      {visibleCards.length === 0 ? (
        <CenteredScrollView>
          <MessageBlock icon={Layers} title="No cards here" message={FILTER_TEXTS[filter].emptyMessage} />
        </CenteredScrollView>
      ) : (
        <LegendList
          key={filter}
          ref={listRef}
          data={visibleCards}
          keyExtractor={(card) => card.id}
          renderItem={({ item }) => <CardRow card={item} onPress={() => setEditedCard(item)} />}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          recycleItems={false}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
      <Footer>
        <Button label="Add card" icon={Plus} onPress={() => setOpenModal('add')} />
        {cards.length > 0 && (
          <Button
            label={isNarrow ? 'Export' : 'Export for Anki or Quizlet'}
            icon={Share}
            variant="tonal"
            onPress={() => setOpenModal('export')}
          />
        )}
      </Footer>
      {openModal === 'add' && <AddCardForm onSave={addCard} onClose={closeModal} />}
      {openModal === 'export' && <ExportSheet lessonId={lessonId} onClose={closeModal} />}
      {editedCard && <EditCardForm card={editedCard} onClose={() => setEditedCard(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  list: { flex: 1 },
  content: { paddingBottom: FOOTER_FADE_HEIGHT },
});
