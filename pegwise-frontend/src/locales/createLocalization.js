import { I18n } from 'i18n-js';
import en from './en.json';
import zhHans from './zh-Hans.json';

/** Returns `{ language, getText, formatNumber }` for `language`, which is `'en'` or `'zh-Hans'`. */
export function createLocalization(language) {
    const i18n = new I18n({ en, 'zh-Hans': zhHans }, { locale: language });
    const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
    const formatNumber = (value) => numberFormat.format(value);

    // Number parameters get the language's separators. One pass keeps a "%{…}" in a user's text literal.
    i18n.interpolate = (_, message, parameters) =>
        message.replace(i18n.placeholder, (_placeholder, name) =>
            typeof parameters[name] === 'number' ? formatNumber(parameters[name]) : parameters[name],
        );

    return { language, formatNumber, getText: (key, parameters) => i18n.t(key, parameters) };
}
