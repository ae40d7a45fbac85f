import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { createAppData } from '@/data/app-data';
import { AppDataContext } from '@/hooks/use-app-data';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  const [appData] = useState(() => createAppData(services));

  useEffect(() => {
    void appData.loadStoredData();
  }, [appData]);

  return (
    <AppDataContext value={appData}>
      <ExpoRoot context={routeContext} />
    </AppDataContext>
  );
}
