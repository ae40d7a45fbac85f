import { useValue } from '@legendapp/state/react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { MAX_PHOTO_COUNT } from '@/data/draft/draft';
import type { PhotoProblem } from '@/data/draft/draft-photos';
import { useAppData } from '@/hooks/use-app-data';

const PROBLEM_TEXTS: Record<PhotoProblem, { title: string; message: string }> = {
  camera_denied: {
    title: 'The camera is off for Panelwise',
    message: 'Allow it in your phone’s settings, or add pictures from Photos.',
  },
  camera_failed: {
    title: 'Panelwise couldn’t use the camera',
    message: 'Take the pictures with your camera app, then add them from Photos.',
  },
  unreadable: {
    title: 'We couldn’t open one of your pictures',
    message: 'It was left out. Take it again, or add a screenshot of it.',
  },
  too_many: {
    title: `A lesson takes up to ${MAX_PHOTO_COUNT} photos`,
    message: 'The rest were left out. Use them for another lesson.',
  },
  too_large: {
    title: 'These photos reach the 20 MB limit',
    message: 'Some were left out. Use them for another lesson.',
  },
};

export function PhotoProblemBanner() {
  const { draft, openAppSettings } = useAppData();
  const problem = useValue(draft.photoProblem$);
  if (!problem) return null;

  function openSettings(): void {
    // The banner would be untrue once the learner has allowed the camera there.
    openAppSettings().then(() => draft.photoProblem$.set(null), showErrorToast);
  }

  return (
    <Banner tone="warning" {...PROBLEM_TEXTS[problem]}>
      {problem === 'camera_denied' && (
        <Button label="Open phone settings" size="small" onPress={openSettings} />
      )}
    </Banner>
  );
}
