import { loadImage, loadPhotos } from '../../../../dev/benchmarks/loadImages.js';
import { getCandidateColors } from '../../../src/core/catalog/getCandidateColors.js';
import { detectChartGrid } from '../../../src/core/chartImport/detectChartGrid.js';
import { recognizeChartCells } from '../../../src/core/chartImport/recognizeChartCells.js';
import { convertPatternColors } from '../../../src/core/conversion/convertPatternColors.js';
import { generatePattern } from '../../../src/core/conversion/generatePattern.js';
import { getGalleryDesign } from '../../../src/utilities/galleryDesigns.js';
import { compressChart } from '../../support/charts/distortChart.js';
import { getCellAccuracy, listCellHexes } from '../../support/charts/scoreChart.js';
import { createTestProject } from '../../support/createTestProject.js';
import { renderChartPng } from '../../support/renderChartPng.js';

const KIT = { brandId: 'mard', kitId: 'all' };
const candidateColors = getCandidateColors(KIT);

async function createPhotoPattern(widthCells, heightCells) {
    const [{ image }] = await loadPhotos(undefined, 120);
    return generatePattern(image, { widthCells, heightCells, fitMode: 'fit', candidateColors });
}

async function importChart(image) {
    return recognizeChartCells(image, await detectChartGrid(image), { candidateColors });
}

describe.each([
    ['a design with white beads', () => convertPatternColors(getGalleryDesign('panda').pattern, candidateColors)],
    ['a photo with many similar colors', () => createPhotoPattern(26, 22)],
    ['a pattern whose rulers have single digits', () => createPhotoPattern(6, 5)],
])('the exported PNG chart of %s', (_, createPattern) => {
    let chart;
    beforeAll(async () => {
        const pattern = await createPattern();
        const pngBytes = await renderChartPng({ ...createTestProject(), ...pattern, ...KIT });
        chart = { image: await loadImage(pngBytes), cellHexes: listCellHexes(pattern) };
    });

    test('imports to exactly the same cells', async () => {
        expect(listCellHexes(await importChart(chart.image))).toEqual(chart.cellHexes);
    });

    test('imports to at least 99% of the cells after JPEG compression at quality 70', async () => {
        const { image } = await compressChart(chart, 70);

        expect(getCellAccuracy(await importChart(image), chart.cellHexes)).toBeGreaterThanOrEqual(0.99);
    });
});
