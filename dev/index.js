import './disablePerformanceTracks.js';
import '@expo/metro-runtime';
import { Platform } from 'react-native';

// Each side is loaded with `require`, because the other cannot be evaluated: the phone's modules throw in a browser,
// and Skia's browser module reads `globalThis.CanvasKit` as it loads.
if (Platform.OS === 'web') {
    globalThis.CanvasKitInit().then((canvasKit) => {
        globalThis.CanvasKit = canvasKit;
        return require('./browser/startPreview.js').startPreview();
    });
} else {
    require('./startPhoneApp.js').startPhoneApp();
}
