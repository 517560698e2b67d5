import { DEFAULT_BOARD, DEFAULT_SECONDS_PER_BEAD } from './defaults.js';

/**
 * Returns a new project with every optional field at its default. `fields` must include `id`, `name`, `widthCells`,
 * `heightCells`, `brandId` and `kitId`. Without `cells`, the pattern is empty.
 */
export function createProject(fields) {
    const cellCount = fields.widthCells * fields.heightCells;
    const timestamp = new Date().toISOString();
    return {
        createdAt: timestamp,
        updatedAt: timestamp,
        isSample: false,
        origin: 'image',
        cells: new Uint16Array(cellCount),
        palette: [],
        hasManualEdits: false,
        sourceUri: null,
        croppedUri: null,
        cartoonUri: null,
        finishedPhotoUri: null,
        cartoonJobId: null,
        imageAdjustments: null,
        fitMode: 'proportion',
        conversionOptions: {},
        ...DEFAULT_BOARD,
        isMirrored: false,
        progress: new Uint8Array(cellCount),
        secondsPerBead: DEFAULT_SECONDS_PER_BEAD,
        buildPosition: null,
        hasDeductedInventory: false,
        ...fields,
    };
}
