import { Zip, ZipPassThrough } from 'fflate';
import { createScheduler } from '../../scheduling/createScheduler.js';
import { getImageFileName } from './getImageFileName.js';

/**
 * Passes a ZIP of every image of `plan` to `writeChunk(bytes)`, so that only one image is in memory at a time.
 * `encodeImage(imageIndex)` resolves to one image's bytes.
 */
export async function writeImageArchive(plan, { encodeImage, writeChunk, signal, onProgress }) {
    const scheduler = createScheduler({ signal, onProgress });
    const imageCount = plan.regions.length;
    const archive = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        writeChunk(chunk);
    });

    for (let imageIndex = 0; imageIndex < imageCount; imageIndex++) {
        const bytes = await encodeImage(imageIndex);
        const imageStage = scheduler.createStage(imageIndex / imageCount, (imageIndex + 1) / imageCount);
        await imageStage.runSteps(1, () => {
            // A PNG is already compressed.
            const entry = new ZipPassThrough(getImageFileName(plan, imageIndex));
            archive.add(entry);
            entry.push(bytes, true);
        });
    }
    archive.end();
}
