import { registerRootComponent } from 'expo';
import { deleteTemporaryFiles } from 'pegwise-frontend/src/device/deleteTemporaryFiles.js';
import DevApp from '../DevApp.js';
import AutomatedApp from './AutomatedApp.js';
import { createBrowserServices } from './createBrowserServices.js';
import { installFallbackFont } from './installFallbackFont.js';
import { openFileStore } from './openFileStore.js';

// Skia's browser view sets every WebGL canvas to Display P3 but draws sRGB values, which oversaturates the beads.
function keepCanvasesInSrgb() {
    Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { get: () => 'srgb', set() {} });
}

export async function startPreview() {
    keepCanvasesInSrgb();
    const fontResponse = await fetch('/canvaskit.woff2');
    installFallbackFont(globalThis.CanvasKit, await fontResponse.arrayBuffer());
    const fileStore = await openFileStore();
    deleteTemporaryFiles(fileStore);

    if (new URLSearchParams(location.search).has('automation')) {
        registerRootComponent(() => <AutomatedApp fileStore={fileStore} />);
    } else {
        const services = createBrowserServices(fileStore);
        registerRootComponent(() => <DevApp services={services} />);
    }
}
