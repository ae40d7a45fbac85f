import { setImmediate } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import { deviceSystemMonitor } from './device-system-monitor';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }],
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function recordValues(observe: (listener: (value: boolean) => void) => void) {
  const values: boolean[] = [];
  observe((value) => values.push(value));
  return values;
}

function emitNetworkState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

function emitAppState(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

describe('observeConnection', () => {
  it.each([
    ['offline without a connection', { isConnected: false }, false],
    ['online on a network without internet access', { isConnected: true, isInternetReachable: false }, true],
    ['online while the state is unknown', {}, true],
  ])('reports %s', async (_title, state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    const values = recordValues(deviceSystemMonitor.observeConnection);
    await setImmediate();

    expect(values).toEqual([expected]);
  });

  it('reports a drop when the network type changes', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, type: 'WIFI' } as NetworkState);
    const values = recordValues(deviceSystemMonitor.observeConnection);
    await setImmediate();

    emitNetworkState({ isConnected: true, type: 'CELLULAR' } as NetworkState);

    expect(values).toEqual([true, false, true]);
  });

  it('reports online when the initial query fails', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Network access failed'));

    const values = recordValues(deviceSystemMonitor.observeConnection);
    await setImmediate();

    expect(values).toEqual([true]);
  });

  it('ignores an initial state that resolves after a change event', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    const values = recordValues(deviceSystemMonitor.observeConnection);

    emitNetworkState({ isConnected: false });
    await setImmediate();

    expect(values).toEqual([false]);
  });

  it('reports each change once', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    const values = recordValues(deviceSystemMonitor.observeConnection);
    await setImmediate();

    [true, false, false, true].forEach((isConnected) => emitNetworkState({ isConnected }));

    expect(values).toEqual([true, false, true]);
  });
});

describe('observeForeground', () => {
  it('reports a move to the background and the return', () => {
    const values = recordValues(deviceSystemMonitor.observeForeground);

    emitAppState('background');
    emitAppState('active');

    expect(values).toEqual([true, false, true]);
  });

  it('treats the inactive state as foreground', () => {
    const values = recordValues(deviceSystemMonitor.observeForeground);

    emitAppState('inactive');

    expect(values).toEqual([true]);
  });
});

describe('observeScreenReader', () => {
  it('reports a screen reader that is running at launch', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    const values = recordValues(deviceSystemMonitor.observeScreenReader);
    await setImmediate();

    expect(values).toEqual([true]);
  });
});

describe('getLanguageTag', () => {
  it('returns the first preferred language', () => {
    expect(deviceSystemMonitor.getLanguageTag()).toBe('es-MX');
  });
});
