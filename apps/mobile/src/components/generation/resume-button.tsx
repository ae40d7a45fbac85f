import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { GenerationState } from '@/data/generation/generation-state';
import { useAppData } from '@/hooks/use-app-data';
import { useIsOnline } from '@/hooks/use-is-online';

const RESUME_PROPS = { label: 'Resume', icon: Play, isIconFilled: true };
const RETRY_PROPS = { label: 'Retry', icon: RotateCcw };

interface ResumeButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  state: GenerationState;
}

/** Continues a stopped lesson from what is saved. */
export function ResumeButton({ state: { phase, record }, ...buttonProps }: ResumeButtonProps) {
  const { generator } = useAppData();
  const isOnline = useIsOnline();
  return (
    <Button
      {...(phase === 'interrupted' ? RESUME_PROPS : RETRY_PROPS)}
      {...buttonProps}
      disabled={!isOnline}
      onPress={() => void generator.resumeLesson(record.id)}
    />
  );
}
