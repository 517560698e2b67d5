import { unzipSync } from 'fflate';
import { planImages } from '../../../../src/core/chartExport/png/planImages.js';
import { writeImageArchive } from '../../../../src/core/chartExport/png/writeImageArchive.js';
import { createDenseProject } from '../../../support/createDenseProject.js';

async function createEntries(fields) {
    const plan = planImages(createDenseProject({ name: '狐狸', ...fields }), { style: 'chart', isWholePattern: false });
    const chunks = [];
    await writeImageArchive(plan, {
        encodeImage: async (imageIndex) => Uint8Array.of(imageIndex),
        writeChunk: (chunk) => chunks.push(chunk),
    });
    return unzipSync(new Uint8Array(Buffer.concat(chunks)));
}

test("the archive holds each board's image under the project's name", async () => {
    expect(await createEntries({ size: 30, boardH: 30 })).toEqual({
        '狐狸-chart-board-1.png': Uint8Array.of(0),
        '狐狸-chart-board-2.png': Uint8Array.of(1),
    });
});

test('board numbers are padded, so that the names sort in board order', async () => {
    expect(Object.keys(await createEntries({ size: 100 }))[0]).toBe('狐狸-chart-board-01.png');
});

test('an image of shared boards is named after the first and the last', async () => {
    expect(Object.keys(await createEntries({ size: 50, boardW: 10, boardH: 10 }))[0]).toBe(
        '狐狸-chart-boards-01-13.png',
    );
});
