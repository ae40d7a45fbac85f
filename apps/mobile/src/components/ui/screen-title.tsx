import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, TOP_BAR_HEIGHT } from '@/constants/layout';

import { Text } from './text';

/** The header of a tab screen. */
export function ScreenTitle({ title }: { title: string }) {
  return (
    <View style={styles.header}>
      <Text variant="display" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOP_BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
});
