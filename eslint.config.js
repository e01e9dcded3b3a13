const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
    ['navigation', 'screens'],
    ['components', 'hooks'],
    ['store'],
    ['services'],
    ['sync'],
    ['storage', 'api'],
    ['playback'],
    ['device'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map((directory) => `./src/${directory}`),
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

module.exports = defineConfig([
    globalIgnores([
        '**/*.generated.*',
        'src/storage/migrations',
        'dev/public',
        '**/dist',
        '**/.expo',
        '.data',
        'ios',
        'android',
        'test-results',
    ]),
    expoConfig,
    {
        rules: {
            // TypeScript checks these, and much faster.
            'import/namespace': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-named-as-default': 'off',
            'import/order': [
                'error',
                { alphabetize: { order: 'asc' }, groups: ['builtin', 'external', 'parent', 'sibling'] },
            ],
            curly: 'error',
            'no-restricted-imports': [
                'error',
                {
                    name: 'date-fns',
                    message: "Import from 'date-fns/NAME': the index loads 300 modules at every start.",
                },
            ],
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['src/**'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: './src', from: ['./dev', './test', './e2e', './scripts'] },
                        { target: './src/notation', from: './src', except: ['./notation'] },
                    ],
                },
            ],
            'import/no-nodejs-modules': 'error',
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer', 'crypto'],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: 'Hermes has no toSorted.' },
                { property: 'groupBy', object: 'Object', message: 'Hermes has no Object.groupBy.' },
                { property: 'groupBy', object: 'Map', message: 'Hermes has no Map.groupBy.' },
            ],
        },
    },
    {
        files: ['src/notation/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
    },
    {
        // The peers are a package of their own, which only the benchmark installs.
        files: ['scripts/benchmark/peers/**'],
        rules: { 'import/no-unresolved': 'off' },
    },
    {
        files: ['*.js', 'dev/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
