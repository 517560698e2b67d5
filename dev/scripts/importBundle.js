import { build } from 'esbuild';

/** Bundles and imports `entrySource`, for app modules that Node cannot load because they import JSON or assets. */
export async function importBundle(entrySource, buildOptions) {
    const { outputFiles } = await build({
        stdin: { contents: entrySource, resolveDir: import.meta.dirname },
        bundle: true,
        write: false,
        format: 'esm',
        target: 'node20',
        ...buildOptions,
    });
    return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

export function importLocalization() {
    return importBundle("export * from 'pegwise-frontend/src/locales/createLocalization.js';");
}
