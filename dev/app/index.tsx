// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';
import './browser/covered-screens.css';
import './browser/gestures.css';
import './browser/text-inputs.css';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device/device-services';
import { startApp } from '@/start-app';

import { createBrowserServices } from './browser/browser-services';
import { deferHistoryCallsDuringTraversal } from './browser/history-traversal';
import { preventRetargetedClicks } from './browser/touch-targets';
import { addDemoNotice } from './demo-notice';
import { attachTestHarness } from './testing/attach-test-harness';

const DEV_API_PORT = 8000;

/** The dev API runs on the machine that serves the bundle, so a phone needs no configured address. */
function getDevSettings(bundleUrl: string) {
  return {
    apiUrl: `http://${new URL(bundleUrl).hostname}:${DEV_API_PORT}`,
    supportEmail: 'support@panelwise.example',
  };
}

if (Platform.OS === 'web') {
  preventRetargetedClicks();
  deferHistoryCallsDuringTraversal();
  void createBrowserServices(getDevSettings(location.href))
    .then(attachTestHarness)
    .then(addDemoNotice)
    .then(startApp);
} else {
  startApp(addDemoNotice(createDeviceServices(getDevSettings(`http://${Constants.expoConfig?.hostUri}`))));
}
