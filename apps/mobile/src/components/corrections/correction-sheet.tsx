import { useValue } from '@legendapp/state/react';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { MessageBlock } from '@/components/ui/message-block';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { CorrectionOffer } from '@/data/corrections/correction-store';
import { canApplyCorrection, type Correction, toggleCorrection } from '@/data/corrections/corrections';
import { createChangeRuns, listChangedPhrases } from '@/data/corrections/diff-excerpt';
import { describeError } from '@/data/errors/error-descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppData } from '@/hooks/use-app-data';
import { useModal } from '@/hooks/use-modal';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { truncateText } from '@/lib/text';

import { CorrectionList } from './correction-list';
import { renderDiffRuns } from './diff-runs';
import { RewordingResults } from './rewording-results';
import { useApplyCorrections } from './use-apply-corrections';
import { useRewordingSearch } from './use-rewording-search';

const TITLE = 'Fix it in other places too?';
/** Fixed, so that no row moves under a finger when the search ends. */
const SHEET_HEIGHTS = { withExactCorrections: 594, searchOnly: 472 };
const MAX_HEADER_PHRASE_LENGTH = 24;

function CorrectionHeader({ offer }: { offer: CorrectionOffer }) {
  const [firstPhrase, ...otherPhrases] = offer.edits
    .flatMap(listChangedPhrases)
    .map(({ oldText, newText }) => ({
      oldText: truncateText(oldText, MAX_HEADER_PHRASE_LENGTH),
      newText: truncateText(newText, MAX_HEADER_PHRASE_LENGTH),
    }));
  return (
    <View style={styles.header}>
      <Text variant="title2" role="heading" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {TITLE}
      </Text>
      <Text
        variant="callout"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {`Saved in ${offer.subject}: `}
        {firstPhrase && renderDiffRuns(createChangeRuns(firstPhrase))}
        {otherPhrases.length > 0 && ` and ${formatCount(otherPhrases.length, 'more change')}`}
      </Text>
    </View>
  );
}

function CorrectionSheet({ offer, onClose }: { offer: CorrectionOffer; onClose: () => void }) {
  const { lessonId, exactCorrections } = offer;
  const modal = useModal(onClose);
  const { fontScale } = usePageMetrics();
  const [selection, setSelection] = useState(() => exactCorrections.filter(canApplyCorrection));
  const { search, startSearch } = useRewordingSearch(offer);
  const { textCount, isSaving, saveError, applySelection } = useApplyCorrections(lessonId, selection, modal);
  const hasExactCorrections = exactCorrections.length > 0;
  useAnnouncement(
    hasExactCorrections ? `Found ${formatCount(exactCorrections.length, 'other place')}` : null,
  );

  function toggleSelection(correction: Correction): void {
    const rewordings = search.status === 'found' ? search.corrections : [];
    playHaptic('selection');
    setSelection((current) => toggleCorrection([...exactCorrections, ...rewordings], current, correction));
  }

  function requestClose(): void {
    if (!isSaving) modal.dismiss();
  }

  const selectionProps = { lessonId, selection, onToggle: toggleSelection };
  const footer = (
    <View style={styles.footer}>
      {saveError !== null && (
        <Banner tone="danger" title="Couldn’t fix these places" message={describeError(saveError).advice} />
      )}
      <ButtonRow>
        <Button label="Skip" variant="tonal" size="dialog" onPress={requestClose} />
        <Button
          label={`Fix ${formatCount(textCount, 'place')}`}
          size="dialog"
          disabled={textCount === 0}
          isLoading={isSaving}
          onPress={() => void applySelection()}
        />
      </ButtonRow>
    </View>
  );

  return (
    <Sheet
      modal={modal}
      title={TITLE}
      height={SHEET_HEIGHTS[hasExactCorrections ? 'withExactCorrections' : 'searchOnly'] * fontScale}
      header={<CorrectionHeader offer={offer} />}
      footer={footer}
      onRequestClose={requestClose}
    >
      {!offer.isContentComplete && (
        <Banner
          tone="warning"
          title="This lesson isn’t finished"
          message="Later parts may still need this fix. Edit one of them, and we’ll find the rest."
        />
      )}
      {hasExactCorrections && <CorrectionList corrections={exactCorrections} {...selectionProps} />}
      {!hasExactCorrections && (search.status === 'idle' || search.status === 'failed') && (
        <MessageBlock
          icon={TextSearch}
          title="No exact matches"
          message="The lesson may still say it another way."
          style={styles.noMatches}
        />
      )}
      <View style={[styles.rewordings, hasExactCorrections && styles.rewordingsAfterList]}>
        <RewordingResults
          hasExactCorrections={hasExactCorrections}
          search={search}
          onSearch={startSearch}
          {...selectionProps}
        />
      </View>
    </Sheet>
  );
}

/** Mounted at the root, because the sheet opens after the form of the edit has closed. */
export function CorrectionSheetHost() {
  const { corrections } = useAppData();
  const offer = useValue(corrections.offer$);
  return offer && <CorrectionSheet offer={offer} onClose={corrections.closeOffer} />;
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  rewordings: { gap: SPACING.md },
  // At the end of a long list, this keeps the first result or the Retry button in view.
  rewordingsAfterList: { minHeight: 136 },
  noMatches: { gap: SPACING.md, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.md },
});
