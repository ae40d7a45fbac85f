import { useValue } from '@legendapp/state/react';

import type { Settings } from '@/data/settings/settings-store';

import { useAppData } from './use-app-data';

export function useSettings(): Settings {
  return useValue(useAppData().settings.settings$);
}
