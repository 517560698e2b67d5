import { availableParallelism } from 'node:os';

const TESTS_DIRECTORY = '<rootDir>/pegwise-frontend/tests';
const MAX_WORKER_COUNT = 6;

// Name prefixes of the packages that publish JSX or ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/react-native-skia',
    'image-dimensions',
    'lucide-react-native',
    'react-error-boundary',
];

const transformIgnorePatterns = [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testEnvironment: '@shopify/react-native-skia/jestEnv.js',
        testMatch: [`${TESTS_DIRECTORY}/**/*.test.js`],
        testPathIgnorePatterns: [`${TESTS_DIRECTORY}/core/`],
        setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
        setupFilesAfterEnv: [`${TESTS_DIRECTORY}/support/setupNativeMocks.js`],
        transform: {
            '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
            '\\.(png|jpg|webp|ttf)$': `${TESTS_DIRECTORY}/support/assetTransformer.cjs`,
        },
        transformIgnorePatterns,
    };
}

export default {
    testTimeout: 60_000,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Skia's test environment has no teardown, so a worker grows with each test file until it is restarted.
    workerIdleMemoryLimit: '700MB',
    projects: [
        // src/core imports no platform module, so its tests run once.
        { displayName: 'core', testMatch: [`${TESTS_DIRECTORY}/core/**/*.test.js`], transformIgnorePatterns },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
