import { getLocales } from 'expo-localization';

const LANGUAGES_BY_CODE = { en: 'en', zh: 'zh-Hans' };

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage() {
    const locale = getLocales().find(({ languageCode }) => languageCode in LANGUAGES_BY_CODE);
    return locale ? LANGUAGES_BY_CODE[locale.languageCode] : 'en';
}
