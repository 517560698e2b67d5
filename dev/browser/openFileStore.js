import * as indexedDb from 'idb-keyval';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore.js';

/** A map that repeats each change in IndexedDB, which applies the changes in order. */
class PersistentMap extends Map {
    constructor(storedEntries) {
        super();
        storedEntries.forEach(([key, value]) => super.set(key, value));
    }

    set(key, value) {
        indexedDb.set(key, value);
        return super.set(key, value);
    }

    delete(key) {
        indexedDb.del(key);
        return super.delete(key);
    }
}

async function serveFiles(files) {
    const { serviceWorker } = navigator;
    serviceWorker.onmessage = ({ data: url, ports }) =>
        ports[0].postMessage(files.get(url) ?? files.get(decodeURI(url)) ?? null);
    await serviceWorker.register('/fileStoreWorker.js');
    const { active: worker } = await serviceWorker.ready;
    if (!serviceWorker.controller) {
        await new Promise((resolve) => {
            serviceWorker.oncontrollerchange = resolve;
            worker.postMessage('claim');
        });
    }
}

/** Returns a fileStore that survives a reload, and whose URIs the page can load (see public/fileStoreWorker.js). */
export async function openFileStore() {
    const files = new PersistentMap(await indexedDb.entries());
    await serveFiles(files);
    return createMemoryFileStore({ rootUri: `${location.origin}/files/`, files });
}
