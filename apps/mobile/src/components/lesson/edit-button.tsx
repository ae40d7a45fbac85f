import Pencil from 'lucide-react-native/icons/pencil';

import { IconButton } from '@/components/ui/icon-button';

export function EditButton(props: { label: string; onPress: () => void }) {
  return (
    <IconButton {...props} icon={Pencil} variant="plain" size={28} iconSize={17} iconColor="textSecondary" />
  );
}
