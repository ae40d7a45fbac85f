import { ExpoRoot } from 'expo-router';

import type { AppData } from '@/data/app-data';
import { AppDataContext } from '@/hooks/use-app-data';

const routeContext = require.context('./app');

export function AppRoot({ appData }: { appData: AppData }) {
  return (
    <AppDataContext value={appData}>
      <ExpoRoot context={routeContext} />
    </AppDataContext>
  );
}
