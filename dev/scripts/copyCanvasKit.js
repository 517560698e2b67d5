import { copyFileSync } from 'node:fs';

// In a browser, Skia runs on CanvasKit, which has no system font for Chinese text.
const SOURCES_BY_PUBLIC_NAME = {
    'canvaskit.js': 'canvaskit-wasm/bin/full/canvaskit.js',
    'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
    'canvaskit.woff2': '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2',
};

for (const [publicName, source] of Object.entries(SOURCES_BY_PUBLIC_NAME)) {
    copyFileSync(new URL(import.meta.resolve(source)), new URL(`../public/${publicName}`, import.meta.url));
}
