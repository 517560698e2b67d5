import { createContext, use, useCallback, useMemo } from 'react';
import { DEFAULT_BOARD, DEFAULT_SECONDS_PER_BEAD } from '../core/project/defaults.js';
import { useStoredValue } from '../hooks/useStoredValue.js';
import { getDeviceLanguage } from '../locales/getDeviceLanguage.js';
import { settingsRepository } from '../storage/settingsRepository.js';
import { LocalizationProvider } from './LocalizationContext.js';

const DEFAULT_BRAND_IDS = { en: 'perler-midi', 'zh-Hans': 'mard' };

const DEFAULT_SETTINGS = {
    ...DEFAULT_BOARD,
    secondsPerBead: DEFAULT_SECONDS_PER_BEAD,
    isHapticsEnabled: true,
    keepScreenOn: true,
    presetId: 'trueToPhoto',
    bagSize: 1000,
    // `null` means the paper size of the device's region.
    paperSize: null,
    checkRulerMm: 50,
};

function resolveSettings(storedSettings) {
    const language = storedSettings.language ?? getDeviceLanguage();
    return { ...DEFAULT_SETTINGS, language, brandId: DEFAULT_BRAND_IDS[language], ...storedSettings };
}

const SettingsContext = createContext(null);

/** Provides the settings, and the localization for their language. */
export function SettingsProvider({ children }) {
    const { value: storedSettings, updateValue } = useStoredValue(settingsRepository);
    const updateSettings = useCallback((fields) => updateValue((value) => ({ ...value, ...fields })), [updateValue]);
    const context = useMemo(
        () => storedSettings && { settings: resolveSettings(storedSettings), updateSettings },
        [storedSettings, updateSettings],
    );

    if (!context) {
        return null;
    }
    return (
        <SettingsContext value={context}>
            <LocalizationProvider language={context.settings.language}>{children}</LocalizationProvider>
        </SettingsContext>
    );
}

/** Returns `{ settings, updateSettings }`. */
export function useSettings() {
    return use(SettingsContext);
}
