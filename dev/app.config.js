import { readFileSync } from 'node:fs';
import path from 'node:path';

const FRONTEND_DIRECTORY = '../pegwise-frontend';

/** Returns the release configuration plus the browser preview. Its identifiers let it install beside the release. */
export default function getConfig({ projectRoot }) {
    const configText = readFileSync(path.join(projectRoot, FRONTEND_DIRECTORY, 'app.json'), 'utf8');
    // Expo resolves an asset path against `projectRoot`.
    const { expo: config } = JSON.parse(configText.replaceAll('"./assets/', `"${FRONTEND_DIRECTORY}/assets/`));
    return {
        ...config,
        platforms: [...config.platforms, 'web'],
        ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
        android: { ...config.android, package: `${config.android.package}.dev` },
        plugins: config.plugins.filter((plugin) => plugin !== './plugins/withoutLocalNetworkAccess.cjs'),
        web: { output: 'single', favicon: config.icon },
    };
}
