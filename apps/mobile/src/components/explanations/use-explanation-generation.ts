import { useValue } from '@legendapp/state/react';

import type { ExplanationGeneration } from '@/data/explanations/explanation-store';
import { type ExplanationSubject, getSubjectKey } from '@/data/explanations/explanation-subject';
import { useAppData } from '@/hooks/use-app-data';

export function useExplanationGeneration(subject: ExplanationSubject): ExplanationGeneration | undefined {
  const { explanations } = useAppData();
  return useValue(() => explanations.generations$[getSubjectKey(subject)]?.get());
}
