import { useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import List from 'lucide-react-native/icons/list';

import { CapsuleBar } from '@/components/ui/capsule-bar';
import { useToastPosition } from '@/components/ui/toast';
import type { Theme } from '@/constants/themes';

const MODE_OPTIONS = [
  { value: 'comic', label: 'Comic', icon: LayoutDashboard },
  { value: 'slideshow', label: 'Slideshow', icon: GalleryHorizontal },
  { value: 'summary', label: 'Summary', icon: List },
  { value: 'transcript', label: 'Transcript', icon: FileText },
] as const;

export type LessonMode = 'comic' | 'summary' | 'transcript';

interface ModeSwitcherProps {
  theme: Theme;
  value: LessonMode;
  isVisible: boolean;
  onSelect: (mode: LessonMode | 'slideshow') => void;
}

export function ModeSwitcher(props: ModeSwitcherProps) {
  const isFocused = useIsFocused();
  useToastPosition({ isBottomBarHidden: isFocused && !props.isVisible });
  return <CapsuleBar label="Lesson modes" options={MODE_OPTIONS} {...props} />;
}
