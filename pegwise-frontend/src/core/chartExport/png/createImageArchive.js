import { Zip, ZipPassThrough } from 'fflate';
import { createScheduler } from '../../scheduling/createScheduler.js';
import { getImageFileName } from './getImageFileName.js';

function concatenateChunks(chunks) {
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/** Returns the bytes of a ZIP with every image of `plan`. `encodeImage(imageIndex)` resolves to one image's bytes. */
export async function createImageArchive(plan, { encodeImage, signal, onProgress }) {
    const scheduler = createScheduler({ signal, onProgress });
    const imageCount = plan.regions.length;
    const chunks = [];
    // The streaming writer computes one checksum at a time, where zipSync would block for all of them.
    const archive = new Zip((error, chunk) => {
        if (error) {
            throw error;
        }
        chunks.push(chunk);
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
    return concatenateChunks(chunks);
}
