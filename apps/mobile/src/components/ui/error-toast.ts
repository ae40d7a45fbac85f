import { describeError } from '@/data/errors/error-descriptions';
import { playHaptic } from '@/lib/haptics';

import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  const { message, advice } = describeError(error);
  playHaptic('error');
  showToast(`${message}. ${advice}`, 'error');
}
