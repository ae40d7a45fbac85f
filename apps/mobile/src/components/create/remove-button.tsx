import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/ui/icon-button';
import { useColors } from '@/hooks/use-colors';

interface RemoveButtonProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function RemoveButton(props: RemoveButtonProps) {
  const backgroundColor = useColors().surfaceStrong;
  return (
    <IconButton icon={X} variant="plain" size={36} iconSize={18} style={{ backgroundColor }} {...props} />
  );
}
