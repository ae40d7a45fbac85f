import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices({
  // app.config.ts fails the build when this variable is missing.
  apiUrl: process.env.EXPO_PUBLIC_API_URL!,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
});

registerRootComponent(() => <AppRoot services={services} />);
