import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

export function PartHeading({ title, description }: { title: string; description?: string }) {
  return (
    <View style={styles.heading}>
      <Text variant="title2" role="heading">
        {title}
      </Text>
      {description ? (
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 3, marginHorizontal: PAGE_MARGIN, marginTop: SPACING.xxl + SPACING.xs, marginBottom: 10 },
});
