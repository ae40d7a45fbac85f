import { createContext, use } from 'react';

import type { AppData } from '@/data/app-data';

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error('useAppData requires an AppDataContext provider');
  return appData;
}
