import { Dimensions } from 'react-native';

/** Emulates the system's text size setting. Chromium applies `text-size-adjust` only under mobile emulation. */
export function emulateFontScale(fontScale) {
    document.documentElement.style.textSizeAdjust = `${fontScale * 100}%`;

    // react-native-web always reports a `fontScale` of 1.
    const { get: getDimensions, addEventListener } = Dimensions;
    Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
    Dimensions.addEventListener = (type, listener) =>
        addEventListener.call(Dimensions, type, () =>
            listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
        );
}
