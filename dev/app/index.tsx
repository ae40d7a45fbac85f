// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';
import './browser/covered-screens.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

import { createBrowserServices } from './browser/browser-services';
import { attachTestHarness } from './testing/attach-test-harness';

const DEV_API_PORT = 8000;

/** The dev API runs on the machine that serves the bundle, so a phone needs no configured address. */
function getDevSettings(bundleUrl: string) {
  return {
    apiUrl: `http://${new URL(bundleUrl).hostname}:${DEV_API_PORT}`,
    supportEmail: 'support@panelwise.example',
  };
}

function startApp(services: Services) {
  registerRootComponent(() => <AppRoot services={services} />);
}

if (Platform.OS === 'web') {
  void createBrowserServices(getDevSettings(location.href)).then(attachTestHarness).then(startApp);
} else {
  startApp(createDeviceServices(getDevSettings(`http://${Constants.expoConfig?.hostUri}`)));
}
