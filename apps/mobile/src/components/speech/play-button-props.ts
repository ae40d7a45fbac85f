import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { PlayerHandle } from '@/hooks/use-player';

export function getPlayButtonProps({ isPlaying, hasEnded, segments, togglePlayback: onPress }: PlayerHandle) {
  if (hasEnded && segments.length > 0) return { label: 'Replay', icon: RotateCcw, onPress };
  return { label: isPlaying ? 'Pause' : 'Play', icon: isPlaying ? Pause : Play, isIconFilled: true, onPress };
}
