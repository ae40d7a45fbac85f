import { useValue } from '@legendapp/state/react';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonLoadState, usePanelImageUri } from '@/hooks/use-lesson';

// The characters' faces are in the upper half of a panel.
const CONTENT_POSITION = { top: '30%', left: '50%' };

/** Fills its parent with the first panel of the card's section, or with the theme's sample. */
export function CardArt({ card: { lessonId, sectionId }, theme }: { card: Flashcard; theme: Theme }) {
  const { lessons } = useAppData();
  const { status } = useLessonLoadState(lessonId);
  const firstPanel = useValue(() =>
    lessons.contents$[lessonId]?.get()?.panels.find((panel) => panel.sectionId === sectionId),
  );
  const imageUri = usePanelImageUri(firstPanel);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (status === 'loading') return null;
  return (
    <Image
      testID="card-art"
      accessibilityLabel=""
      source={imageUri && imageUri !== failedUri ? imageUri : getThemeArt(theme).sample}
      contentPosition={CONTENT_POSITION}
      onError={() => setFailedUri(imageUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
