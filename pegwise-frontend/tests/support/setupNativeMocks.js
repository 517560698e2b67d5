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

jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isConnected: true })) }));

beforeEach(() => jest.requireMock('@react-native-async-storage/async-storage').clear());

// This runs before the library's own cleanup, which first yields and so lets a list's timer fire outside `act`.
afterEach(() => jest.requireActual('@testing-library/react-native/pure').cleanupAsync());
