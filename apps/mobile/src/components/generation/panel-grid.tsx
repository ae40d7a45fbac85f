import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { PanelThumbnail } from '@/components/art/panel-thumbnail';
import { Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { usePanelActivity } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePanelImageUri } from '@/hooks/use-lesson';
import { applyAlpha } from '@/lib/theme-colors';

const COLUMN_COUNT = 6;
/** The first panel covers this many columns and rows. */
const COVER_SPAN = 3;
const SIDE_TILE_COUNT = (COLUMN_COUNT - COVER_SPAN) * COVER_SPAN;
const TILE_GAP = 4;

interface PanelTileProps {
  panel: Panel;
  theme: Theme;
  size: number;
}

function PanelTile({ panel, theme, size }: PanelTileProps) {
  const imageUri = usePanelImageUri(panel);
  const activity = usePanelActivity(panel.id);
  const isOnline = useIsOnline();
  const tileSize = { width: size, height: size };

  if (imageUri)
    return <PanelThumbnail theme={theme} imageSource={imageUri} size={size} style={styles.outline} />;
  if (activity === 'drawing' && isOnline) {
    return (
      <View style={[styles.tile, styles.outline, tileSize, { backgroundColor: theme.tintColor }]}>
        <Halftone size={tileSize} color={theme.primaryColor} direction="bottomRight" pitch={7} />
        <Spinner color={theme.primaryColor} strokeWidth={3} />
      </View>
    );
  }
  if (panel.imageStatus === 'failed') {
    return (
      <View style={[styles.tile, styles.outline, tileSize, { backgroundColor: theme.primaryColor }]}>
        <ImageOff size={22} color={FIXED_COLORS.textOnColor} />
      </View>
    );
  }
  return (
    <View style={[styles.tile, styles.pending, tileSize]}>
      <Text variant="bubble" allowFontScaling={false} style={styles.number}>
        {panel.order + 1}
      </Text>
    </View>
  );
}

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
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  outline: { borderWidth: 2, borderColor: FIXED_COLORS.outline },
  pending: { borderWidth: 1, borderStyle: 'dashed', borderColor: applyAlpha(FIXED_COLORS.outline, 0.35) },
  number: { color: applyAlpha(FIXED_COLORS.outline, 0.62) },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
