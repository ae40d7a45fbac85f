import { useState } from 'react';

import { showErrorToast } from '@/components/ui/error-toast';
import type { Sample } from '@/constants/samples';
import { useAppData } from '@/hooks/use-app-data';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export interface SampleButtonProps {
  sample: Sample;
  isOpening: boolean;
  /** Set on the button's content. A label on the button itself would have to repeat all of its visible text. */
  label: string;
  onPress: () => void;
}

/** Returns the props of a button that adds a sample to the Library and opens it. One runs at a time. */
export function useSampleButtons(): (sample: Sample) => SampleButtonProps {
  const { addSample } = useAppData();
  const { pushRoute } = useAppNavigation();
  const [openingSample, setOpeningSample] = useState<Sample | null>(null);

  function openSample(sample: Sample): void {
    if (openingSample) return;
    setOpeningSample(sample);
    void addSample(sample)
      .then(() => pushRoute(`/lesson/${sample.lessonId}`), showErrorToast)
      .finally(() => setOpeningSample(null));
  }

  return (sample) => ({
    sample,
    isOpening: sample === openingSample,
    label: `Read sample: ${sample.title}`,
    onPress: () => openSample(sample),
  });
}
