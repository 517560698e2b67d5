import { createContext, use, useMemo } from 'react';
import { createLocalization } from '../locales/createLocalization.js';
import { getDeviceLanguage } from '../locales/getDeviceLanguage.js';

// The default value serves the error screen that appears when the settings cannot be loaded.
const LocalizationContext = createContext(createLocalization(getDeviceLanguage()));

export function LocalizationProvider({ language, children }) {
    const localization = useMemo(() => createLocalization(language), [language]);
    return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

/** Returns `{ language, getText, formatNumber }`. */
export function useLocalization() {
    return use(LocalizationContext);
}
