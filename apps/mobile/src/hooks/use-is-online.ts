import { useValue } from '@legendapp/state/react';

import { useAppData } from './use-app-data';

export function useIsOnline(): boolean {
  return useValue(useAppData().system.isOnline$);
}
