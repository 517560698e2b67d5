import en from '../../src/locales/en.json';
import zhHans from '../../src/locales/zh-Hans.json';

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

test('English and Chinese have the same keys', () => {
    expect(listKeys(zhHans)).toEqual(listKeys(en));
});

test('English and Chinese have the same placeholders', () => {
    expect(listPlaceholders(zhHans)).toEqual(listPlaceholders(en));
});
