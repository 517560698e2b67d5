import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../src/locales/en.json';
import zhHans from '../../src/locales/zh-Hans.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const COMMENT_LINE_PATTERN = /^ *[/*].*$/gm;

function listMessages(translations, keyPrefix = '') {
    return Object.entries(translations).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [{ key: keyPrefix + name, text: value }]
            : listMessages(value, `${keyPrefix}${name}.`),
    );
}

function listKeys(translations) {
    return listMessages(translations)
        .map(({ key }) => key)
        .sort();
}

// A singular form may spell out its count, so its placeholders may differ.
function listPlaceholders(translations) {
    return listMessages(translations)
        .filter(({ key }) => !key.endsWith('.one'))
        .flatMap(({ key, text }) => [...new Set(text.match(/%\{\w+\}/g))].map((placeholder) => `${key} ${placeholder}`))
        .sort();
}

function listMessageKeys() {
    return [...new Set(listKeys(en).map((key) => key.replace(/\.(one|other)$/, '')))];
}

function readCode(fileName) {
    return readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').replace(COMMENT_LINE_PATTERN, '');
}

/** Returns a pattern for each string in the source that starts with a namespace. `${…}` matches any part of a key. */
function listSourceKeyPatterns() {
    const keyLiteralPattern = new RegExp(
        `['\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{.+?\\})+)['\`]`,
        'g',
    );
    return readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter((fileName) => fileName.endsWith('.js'))
        .flatMap((fileName) => [...readCode(fileName).matchAll(keyLiteralPattern)])
        .map(([, key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '\\S+').replaceAll('.', '\\.')}$`));
}

test('every key in the source has a message', () => {
    const keys = listMessageKeys();

    expect(listSourceKeyPatterns().filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every message is used in the source', () => {
    const patterns = listSourceKeyPatterns();

    expect(listMessageKeys().filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('English and Chinese have the same keys', () => {
    expect(listKeys(zhHans)).toEqual(listKeys(en));
});

test('English and Chinese have the same placeholders', () => {
    expect(listPlaceholders(zhHans)).toEqual(listPlaceholders(en));
});
