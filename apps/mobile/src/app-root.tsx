import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
