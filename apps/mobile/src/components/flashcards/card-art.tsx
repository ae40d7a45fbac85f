import { useValue } from '@legendapp/state/react';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonLoadState, usePanelImageUri } from '@/hooks/use-lesson';
import type { Shot } from '@/lib/comic/shots';

/** Keeps each shot's subject in a landscape crop. A splash shows its reveal, above the characters' heads. */
const CROP_TOP_OFFSETS: Record<Shot, string> = {
  two_shot: '45%',
  wide: '65%',
  close_up: '60%',
  insert: '55%',
  splash: '20%',
};

/** Fills its parent with the first panel of the card's section, or with the theme's sample. */
export function CardArt({ card: { lessonId, sectionId }, theme }: { card: Flashcard; theme: Theme }) {
  const { lessons } = useAppData();
  const { status } = useLessonLoadState(lessonId);
  const firstPanel = useValue(() =>
    lessons.contents$[lessonId]?.get()?.panels.find((panel) => panel.sectionId === sectionId),
  );
  const imageUri = usePanelImageUri(firstPanel);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasPanelImage = firstPanel && imageUri && imageUri !== failedUri;

  if (status === 'loading') return null;
  return (
    <Image
      testID="card-art"
      accessibilityLabel=""
      source={hasPanelImage ? imageUri : getThemeArt(theme).sample}
      contentPosition={{ top: CROP_TOP_OFFSETS[hasPanelImage ? firstPanel.shot : 'two_shot'], left: '50%' }}
      onError={() => setFailedUri(imageUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
