jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's AppState never emits. `setAppState` in interactions.js emits through this one.
jest.mock('react-native/Libraries/AppState/AppState', () => {
    const { DeviceEventEmitter } = jest.requireActual('react-native');
    const addEventListener = (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener);
    return { __esModule: true, default: { currentState: 'active', addEventListener } };
});

beforeEach(() => jest.requireMock('@react-native-async-storage/async-storage').clear());
