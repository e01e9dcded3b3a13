// These packages ship ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    'uuid',
    'reanimated-color-picker',
    'encoding-sniffer',
    '@exodus/bytes',
    'pretty-bytes',
    'react-error-boundary',
    'get-port',
    '@audio-samples',
];

const sharedOptions = {
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts', '<rootDir>/dev'],
    transformIgnorePatterns: [
        `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
};

const nodeOptions = {
    ...sharedOptions,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'babel-jest', platform: 'web', isServer: true } }] },
};

function createPhoneProject(platform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['**/*.test.tsx'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: ['react-native-gesture-handler/jestSetup.js'],
        setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    };
}

module.exports = {
    testTimeout: 60_000,
    // The default leaves one core idle, which is half of a small CI machine.
    maxWorkers: '100%',
    projects: [
        { ...nodeOptions, displayName: 'logic', testMatch: ['**/*.test.ts', '!**/*.integration.test.ts'] },
        { ...nodeOptions, displayName: 'integration', testMatch: ['**/*.integration.test.ts'] },
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
};
