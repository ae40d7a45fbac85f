import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, AppState } from 'react-native';

import type { SystemMonitor } from '../system-monitor';

const UNKNOWN_NETWORK_STATE: NetworkState = {};

// isInternetReachable is false on Android for a network that reaches the API but not Google's probe.
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

// iOS is "inactive" under Control Center or a system dialog, where requests and speech continue.
function isForeground(status: typeof AppState.currentState): boolean {
  return status !== 'background';
}

function skipRepeatedValues(listener: (value: boolean) => void): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return (value) => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}

export const deviceSystemMonitor: SystemMonitor = {
  observeConnection(listener) {
    const notifyListener = skipRepeatedValues(listener);
    let latestState: NetworkState | undefined;

    addNetworkStateListener((state) => {
      // A switch between Wi-Fi and mobile data leaves open sockets silent, as a drop does.
      if (latestState && latestState.type !== state.type) notifyListener(false);
      latestState = state;
      notifyListener(isOnline(state));
    });
    void getNetworkStateAsync()
      .catch(() => UNKNOWN_NETWORK_STATE)
      .then((initialState) => {
        latestState ??= initialState;
        notifyListener(isOnline(latestState));
      });
  },

  observeForeground(listener) {
    const notifyListener = skipRepeatedValues(listener);

    AppState.addEventListener('change', (status) => notifyListener(isForeground(status)));
    notifyListener(isForeground(AppState.currentState));
  },

  observeScreenReader(listener) {
    AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  },

  // On iOS, Intl reports the language of the app instead.
  getLanguageTag: () => getLocales()[0].languageTag,
};
