import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { PdfOutlineResponse } from '@/data/api/generated';
import { canSendWholeFile, type DraftFile } from '@/data/draft/draft';
import type { PageRange } from '@/data/lessons/request-schemas';
import {
  findSelectedLeaves,
  getBookmarkRanges,
  isOverPageLimit,
  listPages,
  parsePageRange,
} from '@/data/sources/pdf-pages';
import { useAppData } from '@/hooks/use-app-data';

import { BookmarkList } from './bookmark-list';
import { PageRangeForm } from './page-range-form';
import { PageTotal } from './page-total';

const METHOD_OPTIONS = [
  { value: 'bookmarks', label: 'Chapters', icon: BookmarkIcon },
  { value: 'range', label: 'Page range', icon: Hash },
] as const;

function getConfirmLabel(pageCount: number): string {
  return pageCount === 1 ? 'Use this page' : `Use these ${pageCount} pages`;
}

interface PageChooserProps {
  file: DraftFile;
  outline: PdfOutlineResponse;
  onDone: () => void;
}

/** The visible segment is the choice. It opens on the file's present choice. */
export function PageChooser({ file, outline, onDone }: PageChooserProps) {
  const { choosePages } = useAppData().draft;
  const { bookmarks, pageCount } = outline;
  const savedLeaves = findSelectedLeaves(bookmarks, file.pageRanges ?? []);
  const savedRange = savedLeaves.length === 0 ? file.pageRanges?.[0] : undefined;
  const [method, setMethod] = useState(savedRange || bookmarks.length === 0 ? 'range' : 'bookmarks');
  const [selectedLeaves, setSelectedLeaves] = useState(savedLeaves);
  const [rangeTexts, setRangeTexts] = useState({
    first: String(savedRange?.firstPage ?? ''),
    last: String(savedRange?.lastPage ?? ''),
  });

  const typedRange = parsePageRange(rangeTexts.first, rangeTexts.last, pageCount);
  const typedRanges = typedRange ? [typedRange] : [];
  const pageRanges = method === 'range' ? typedRanges : getBookmarkRanges(bookmarks, selectedLeaves);
  const isValid = pageRanges.length > 0 && !isOverPageLimit(pageRanges, outline);
  const savePages = (ranges: PageRange[] | null) => void choosePages(file.path, ranges).then(onDone);

  return (
    <>
      {bookmarks.length > 0 && (
        <SegmentedControl
          label="Choose by"
          options={METHOD_OPTIONS}
          value={method}
          onChange={(nextMethod) => {
            Keyboard.dismiss();
            setMethod(nextMethod);
          }}
          style={styles.methods}
        />
      )}
      {method === 'range' ? (
        <PageRangeForm
          pageCount={pageCount}
          texts={rangeTexts}
          isValid={typedRange !== null}
          onChange={setRangeTexts}
        />
      ) : (
        <BookmarkList outline={outline} selectedLeaves={selectedLeaves} onChange={setSelectedLeaves} />
      )}
      <Footer>
        <PageTotal pageRanges={pageRanges} outline={outline} />
        <Button
          label={isValid ? getConfirmLabel(listPages(pageRanges).length) : 'Use these pages'}
          disabled={!isValid}
          onPress={() => savePages(pageRanges)}
        />
        {file.pageRanges && canSendWholeFile(file) && (
          <Button label="Use the whole file" variant="plain" size="medium" onPress={() => savePages(null)} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  methods: { marginVertical: SPACING.sm, marginHorizontal: PAGE_MARGIN },
});
