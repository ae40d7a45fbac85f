import { StyleSheet, View } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { getTheme } from '@/constants/themes';
import type { CoverPreview } from '@/data/archive/archive-reader';

/** Up to three overlapping covers, with the first in front. */
export function CoverStack({ covers }: { covers: CoverPreview[] }) {
  return (
    <View style={[styles.stack, covers.length === 2 && styles.centeredPair]}>
      {covers.map(({ title, themeId, imageUri }, index) => (
        <LessonCover
          key={index}
          theme={getTheme(themeId)}
          title={title}
          imageSource={imageUri}
          width={index === 0 ? 96 : 80}
          style={[styles.front, styles.left, styles.right][index]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center' },
  centeredPair: { transform: [{ translateX: 38 }] },
  front: { zIndex: 1 },
  left: { position: 'absolute', transform: [{ translateX: -76 }, { rotate: '-9deg' }] },
  right: { position: 'absolute', transform: [{ translateX: 76 }, { rotate: '9deg' }] },
});
