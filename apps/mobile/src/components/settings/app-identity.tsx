import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/layout';

export function AppIdentity() {
  return (
    <View style={styles.identity}>
      <Image source={require('@assets/images/icon.png')} accessibilityLabel="" style={styles.icon} />
      <Text variant="title1">Panelwise</Text>
      <Text variant="footnote" color="textSecondary" selectable>
        Version {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingTop: SPACING.xl, paddingBottom: 14 },
  icon: { width: 96, height: 96, marginBottom: SPACING.md, borderRadius: RADII.card },
});
