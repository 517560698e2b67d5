import { chromium } from 'playwright-core';
import { findChromium } from '../scripts/prerequisites.js';

/** Starts headless Chromium with software rendering and a synthetic camera. */
export function launchChromium() {
    return chromium.launch({
        executablePath: findChromium(),
        args: [
            '--use-angle=swiftshader',
            '--enable-unsafe-swiftshader',
            '--disable-quic',
            '--use-fake-device-for-media-stream',
        ],
    });
}
