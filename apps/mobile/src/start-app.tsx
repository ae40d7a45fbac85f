import { registerRootComponent } from 'expo';

import { createAppData } from '@/data/app-data';
import type { Services } from '@/services/services';

import { AppRoot } from './app-root';

/**
 * Android mounts the root component again when it recreates the activity, as after a font size change.
 * Jobs continue meanwhile, so the data layer that owns them is created outside React.
 */
export function startApp(services: Services): void {
  const appData = createAppData(services);
  void appData.loadStoredData();
  registerRootComponent(() => <AppRoot appData={appData} />);
}
