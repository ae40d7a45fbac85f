import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';

export function EditButton(props: { label: string; onPress: () => void }) {
  return (
    <IconButton
      {...props}
      icon={Pencil}
      variant="plain"
      style={styles.button}
      iconSize={17}
      iconColor="textSecondary"
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: -SPACING.sm },
});
