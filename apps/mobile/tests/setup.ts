jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// LegendList renders no rows until measure() reports a size.
jest
  .requireActual('@react-native/jest-preset/jest/MockNativeMethods')
  .default.measure.mockImplementation((callback: (...frame: number[]) => void) =>
    callback(0, 0, 390, 200, 0, 0),
  );

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./support/fake-modal').FakeModal,
}));
