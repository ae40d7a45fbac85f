import { createDeviceServices } from '@/services/device/device-services';
import { startApp } from '@/start-app';

const services = createDeviceServices({
  // app.config.ts fails the build when this variable is missing.
  apiUrl: process.env.EXPO_PUBLIC_API_URL!,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
});

startApp(services);
