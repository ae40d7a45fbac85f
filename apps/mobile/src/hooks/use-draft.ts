import { useValue } from '@legendapp/state/react';

import type { Draft } from '@/data/draft/draft';

import { useAppData } from './use-app-data';

export function useDraft(): Draft {
  return useValue(useAppData().draft.draft$);
}
