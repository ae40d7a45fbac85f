import { StyleSheet, View } from 'react-native';

import { Transition } from '@/components/ui/transition';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';

import { PanelTile } from './panel-tile';

const COLUMN_COUNT = 6;
/** The first panel covers this many columns and rows. */
const COVER_SPAN = 3;
const SIDE_TILE_COUNT = (COLUMN_COUNT - COVER_SPAN) * COVER_SPAN;
const TILE_GAP = 4;

export function PanelGrid({ panels, theme, width }: { panels: Panel[]; theme: Theme; width: number }) {
  const tileSize = Math.floor((width - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
  const getSpanSize = (span: number) => span * tileSize + (span - 1) * TILE_GAP;
  const [coverTile, ...tiles] = panels.map((panel, index) => (
    <PanelTile key={panel.id} panel={panel} theme={theme} size={getSpanSize(index === 0 ? COVER_SPAN : 1)} />
  ));

  return (
    <Transition testID="panel-tiles" style={[styles.tiles, { width: getSpanSize(COLUMN_COUNT) }]}>
      {coverTile}
      <View style={[styles.tiles, { width: getSpanSize(COLUMN_COUNT - COVER_SPAN) }]}>
        {tiles.slice(0, SIDE_TILE_COUNT)}
      </View>
      {tiles.slice(SIDE_TILE_COUNT)}
    </Transition>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
