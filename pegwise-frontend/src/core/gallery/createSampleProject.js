import { getCandidateColors } from '../catalog/getCandidateColors.js';
import { ALL_COLORS_KIT_ID } from '../catalog/kits.js';
import { convertPatternColors } from '../conversion/convertPatternColors.js';
import { applyPreset, PRESET_IDS } from '../conversion/presets.js';
import { createProject } from '../project/createProject.js';
import { getSampleProjectId } from '../project/sampleProjectId.js';

const IMAGE_NAME = 'design.png';

/** Returns the sample project of a gallery design, in the brand and on the board of the user's `settings`. */
export function createSampleProject({ design, name, settings }) {
    const { brandId, boardW, boardH, pegPitchMm, secondsPerBead } = settings;
    const kitSelection = { brandId, kitId: ALL_COLORS_KIT_ID };
    return createProject({
        id: getSampleProjectId(design.id),
        name,
        isSample: true,
        ...convertPatternColors(design.pattern, getCandidateColors(kitSelection)),
        ...kitSelection,
        sourceUri: IMAGE_NAME,
        croppedUri: IMAGE_NAME,
        conversionOptions: applyPreset({}, PRESET_IDS.flatArtwork),
        boardW,
        boardH,
        pegPitchMm,
        secondsPerBead,
    });
}
