import { registerRootComponent } from 'expo';
import { deleteTemporaryFiles } from 'pegwise-frontend/src/device/deleteTemporaryFiles.js';
import { BackHandler, Linking } from 'react-native';
import DevApp from '../DevApp.js';
import AutomatedApp from './AutomatedApp.js';
import { createBrowserServices } from './createBrowserServices.js';
import { emulateFontScale } from './emulateFontScale.js';
import { installFallbackFont } from './installFallbackFont.js';
import { openFileStore } from './openFileStore.js';

// Skia's browser view sets every WebGL canvas to Display P3 but draws sRGB values, which oversaturates the beads.
function keepCanvasesInSrgb() {
    Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { get: () => 'srgb', set() {} });
}

// The action sheet listens for Android's back button, for which react-native-web logs an error. Escape replaces it.
function mapEscapeToBackButton() {
    BackHandler.addEventListener = (_eventName, onBack) => {
        const handleKeyDown = ({ key }) => key === 'Escape' && onBack();
        document.addEventListener('keydown', handleKeyDown);
        return { remove: () => document.removeEventListener('keydown', handleKeyDown) };
    };
}

export async function startPreview() {
    keepCanvasesInSrgb();
    mapEscapeToBackButton();
    // react-native-web has no `openSettings`.
    Linking.openSettings = async () => alert("Change this site's permissions in the browser's address bar.");
    const fontResponse = await fetch('/canvaskit.woff2');
    installFallbackFont(globalThis.CanvasKit, await fontResponse.arrayBuffer());
    const fileStore = await openFileStore();
    deleteTemporaryFiles(fileStore);

    const searchParams = new URLSearchParams(location.search);
    if (searchParams.has('fontScale')) {
        emulateFontScale(Number(searchParams.get('fontScale')));
    }
    if (searchParams.has('automation')) {
        registerRootComponent(() => <AutomatedApp fileStore={fileStore} />);
    } else {
        const services = createBrowserServices(fileStore);
        registerRootComponent(() => <DevApp services={services} />);
    }
}
