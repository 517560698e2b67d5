import AsyncStorage from '@react-native-async-storage/async-storage';

// For each fileStore method that changes the disk, the index of its argument that names the changed file or directory.
const TARGET_ARGUMENT_INDICES = { writeBytes: 0, writeText: 0, copyFile: 1, deleteFile: 0, deleteDirectory: 0 };

/** Replaces methods of `target`, and returns the function that restores them. */
function replaceMethods(target, methods) {
    const originalMethods = Object.fromEntries(Object.keys(methods).map((name) => [name, target[name]]));
    Object.assign(target, methods);
    return () => Object.assign(target, originalMethods);
}

function throwDiskFullError() {
    throw new Error('ENOSPC: no space left on device');
}

/** Makes every write of `fileStore` fail, and returns the function that frees the disk. */
export function fillDisk(fileStore) {
    return replaceMethods(fileStore, {
        writeBytes: throwDiskFullError,
        writeText: throwDiskFullError,
        copyFile: async () => throwDiskFullError(),
    });
}

/** Cuts each file whose URI starts with `uriPrefix` to half its length. */
export function truncateFiles(fileStore, uriPrefix) {
    for (const [uri, bytes] of fileStore.files) {
        if (uri.startsWith(uriPrefix)) {
            fileStore.files.set(uri, bytes.slice(0, Math.floor(bytes.length / 2)));
        }
    }
}

async function runPartially(fileStore, methodName, callArguments) {
    const targetUri = callArguments[TARGET_ARGUMENT_INDICES[methodName]];
    if (methodName === 'deleteDirectory') {
        fileStore.deleteFile(targetUri + fileStore.listDirectory(targetUri)[0]);
    } else {
        await fileStore[methodName](...callArguments);
        truncateFiles(fileStore, targetUri);
    }
}

/**
 * Runs `operation` as if the process were killed at its storage call number `crashIndex`: that call has no effect (half
 * its effect with `isPartial`), and no later call has any. Resolves to whether the operation reached that call.
 */
export async function runUntilCrash(fileStore, { crashIndex, isPartial }, operation) {
    const calls = [];
    const createInterceptor =
        (methodName, method) =>
        (...callArguments) => {
            if (calls.push({ methodName, callArguments }) > crashIndex) {
                throw new Error(`the process was killed at storage call ${crashIndex}`);
            }
            return method(...callArguments);
        };
    const interceptMethods = (target, methodNames) =>
        replaceMethods(
            target,
            Object.fromEntries(methodNames.map((name) => [name, createInterceptor(name, target[name])])),
        );

    const restoreFileStore = interceptMethods(fileStore, Object.keys(TARGET_ARGUMENT_INDICES));
    const restoreAsyncStorage = interceptMethods(AsyncStorage, ['setItem']);
    const [result] = await Promise.allSettled([operation()]);
    restoreFileStore();
    restoreAsyncStorage();

    const crashedCall = calls[crashIndex];
    if (!crashedCall && result.status === 'rejected') {
        throw result.reason;
    }
    // An AsyncStorage write is atomic, so it has no partial effect.
    if (isPartial && crashedCall && crashedCall.methodName !== 'setItem') {
        await runPartially(fileStore, crashedCall.methodName, crashedCall.callArguments);
    }
    return crashedCall !== undefined;
}
