import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const SOURCE_DIRECTORY = 'pegwise-frontend/src';

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
    core: [],
    styles: [],
    locales: [],
    utilities: ['core'],
    rendering: ['core', 'styles', 'utilities'],
    storage: ['core', 'utilities'],
    device: ['core', 'utilities'],
    api: ['core', 'utilities'],
    contexts: ['components', 'hooks', 'storage', 'rendering', 'core', 'styles', 'locales', 'utilities'],
    hooks: ['contexts', 'storage', 'rendering', 'core', 'styles', 'locales', 'utilities'],
    components: ['contexts', 'hooks', 'rendering', 'core', 'styles', 'utilities'],
    screens: ['components', 'contexts', 'hooks', 'rendering', 'core', 'styles', 'utilities'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `${SOURCE_DIRECTORY}/${directory}`,
    from: SOURCE_DIRECTORY,
    except: [directory, ...allowedDirectories],
}));

const HERMES_MESSAGE = 'Jest has this API, but Hermes on the phone does not.';

const phoneRules = {
    'no-console': 'error',
    'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...importZones, { target: 'pegwise-frontend', from: 'dev' }] },
    ],
    'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
        { name: 'setImmediate', message: 'setImmediate is a microtask on the phone. Use createScheduler.' },
        ...['WebAssembly', 'SharedArrayBuffer', 'crypto', 'Buffer', 'Iterator'].map((name) => ({
            name,
            message: HERMES_MESSAGE,
        })),
    ],
    'no-restricted-properties': [
        'error',
        ...[
            { property: 'toSorted' },
            { property: 'throwIfAborted' },
            { object: 'signal', property: 'reason' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Uint8Array', property: 'fromBase64' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser behavior belongs in dev/browser/.' },
        {
            selector:
                'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]' +
                "[property.name!='next']",
            message: HERMES_MESSAGE,
        },
    ],
};

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'dev/output/', 'dev/public/canvaskit.js']),
    js.configs.recommended,
    expoConfig,
    {
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'id-length': ['error', { exceptions: ['x', 'y', 'z', 'a', 'b', '_'], properties: 'never' }],
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
            'max-depth': ['error', 4],
            'max-lines': ['error', 300],
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
        },
    },
    { files: [`${SOURCE_DIRECTORY}/**`, 'pegwise-frontend/{App,index}.js'], ignores: ['**/*.json'], rules: phoneRules },
    {
        files: [`${SOURCE_DIRECTORY}/core/**/*.js`],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(@?react|@?expo|@shopify)', message: 'src/core is plain JavaScript.' }] },
            ],
        },
    },
    {
        files: ['*.{js,cjs}', 'pegwise-backend/**/*.js', 'dev/**/*.js', 'pegwise-frontend/tests/**/*.js'],
        languageOptions: { globals: globals.node },
    },
    { files: ['pegwise-frontend/tests/**/*.js'], extends: [jestPlugin.configs['flat/recommended']] },
]);
