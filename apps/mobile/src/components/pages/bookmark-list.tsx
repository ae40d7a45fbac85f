import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECKBOX_LABEL_INSET } from '@/components/ui/checkbox-row';
import { Transition } from '@/components/ui/transition';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Bookmark, PdfOutlineResponse, TopLevelBookmark } from '@/data/api/generated';
import { isOverPageLimit, listLeafBookmarks } from '@/data/sources/pdf-pages';

import { BookmarkRow } from './bookmark-row';

const ESTIMATED_ROW_HEIGHT = 60;

/** Removes `items` if `selection` holds them all, and otherwise adds them. */
function toggleItems<Item>(selection: Item[], items: Item[]): Item[] {
  const otherItems = selection.filter((item) => !items.includes(item));
  return items.every((item) => selection.includes(item)) ? otherItems : [...otherItems, ...items];
}

interface BookmarkListProps {
  outline: PdfOutlineResponse;
  selectedLeaves: Bookmark[];
  onChange: (selectedLeaves: Bookmark[]) => void;
}

export function BookmarkList({ outline, selectedLeaves, onChange }: BookmarkListProps) {
  const isSelected = (leaf: Bookmark) => selectedLeaves.includes(leaf);
  const [expandedBookmarks, setExpandedBookmarks] = useState(() =>
    outline.bookmarks.filter(({ children }) => children.some(isSelected)),
  );

  function renderBookmark(bookmark: TopLevelBookmark) {
    const leaves = listLeafBookmarks(bookmark);
    const checked = leaves.every(isSelected) || (leaves.some(isSelected) && 'mixed');
    const isExpanded = expandedBookmarks.includes(bookmark);
    const toggleExpanded = () => setExpandedBookmarks(toggleItems(expandedBookmarks, [bookmark]));

    function toggleBookmark(): void {
      onChange(toggleItems(selectedLeaves, leaves));
      if (checked !== true && !isExpanded && isOverPageLimit([bookmark], outline)) toggleExpanded();
    }

    return (
      <View style={styles.bookmark}>
        <BookmarkRow
          bookmark={bookmark}
          outline={outline}
          checked={checked}
          onToggle={toggleBookmark}
          expansion={bookmark.children.length > 0 ? { isExpanded, onToggle: toggleExpanded } : undefined}
        />
        {isExpanded && (
          <Transition hiddenOffset={-SPACING.md} style={styles.children}>
            {bookmark.children.map((child, childIndex) => (
              <BookmarkRow
                key={childIndex}
                bookmark={child}
                outline={outline}
                checked={isSelected(child)}
                onToggle={() => onChange(toggleItems(selectedLeaves, [child]))}
              />
            ))}
          </Transition>
        )}
      </View>
    );
  }

  return (
    <LegendList
      data={outline.bookmarks}
      extraData={[selectedLeaves, expandedBookmarks]}
      keyExtractor={(_bookmark, bookmarkIndex) => String(bookmarkIndex)}
      renderItem={({ item }) => renderBookmark(item)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
  bookmark: { paddingHorizontal: PAGE_MARGIN },
  children: { paddingStart: CHECKBOX_LABEL_INSET },
});
