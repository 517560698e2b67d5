import { screen } from '@testing-library/react-native';
import { encodeChart, generateChart } from '../../support/charts/generateChart.js';
import { pressButton } from '../../support/interactions.js';
import { renderApp } from '../../support/renderApp.js';

export const DETECTION_TIMEOUT = { timeout: 20_000 };

/** Picks a generated chart of 12 × 10 cells, 16 pixels each, as a file. */
export async function pickChart({ services }, style) {
    const chart = await generateChart({ columnCount: 12, rowCount: 10, pitch: 16, ...style });
    services.pickers.queueFile(await encodeChart(chart), 'Flag.png');
    await pressButton('Image file');
}

/** Opens Chart Import on a generated chart, and waits for detection to finish. */
export async function openChart(style, appOptions) {
    const app = await renderApp({ route: { name: 'ChartImport' }, ...appOptions });
    await pickChart(app, style);
    await screen.findByText(/grid found/i, {}, DETECTION_TIMEOUT);
    return app;
}
