import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { ALL_COLORS_KIT_ID } from '../../core/catalog/kits.js';
import { getGridSize } from '../../core/conversion/getGridSize.js';
import { applyPreset, PRESET_IDS } from '../../core/conversion/presets.js';
import { getPaletteFields } from '../../core/project/getPaletteFields.js';
import { getPresetGridSize, PRESET_SIZES } from './gridSizes.js';
import { useGridSize } from './useGridSize.js';

const DEFAULT_FIT_MODE = 'proportion';

function replaceMask({ subjectMask, maskStrokes, ...conversionOptions }, mask) {
    return mask?.subjectMask ? { ...conversionOptions, ...mask } : conversionOptions;
}

// A new crop drops the mask, whose coordinates belong to the previous crop.
function getInitialOptions({ pixelGrid, newCropUri }, project, stylePresetId) {
    if (!newCropUri) {
        return project.conversionOptions;
    }
    const options = replaceMask(project?.conversionOptions ?? {}, null);
    if (pixelGrid) {
        return applyPreset(options, PRESET_IDS.pixelForPixel);
    }
    const hasStyle = Boolean(project) && options.presetId !== PRESET_IDS.pixelForPixel;
    return hasStyle ? options : applyPreset(options, stylePresetId);
}

function getInitialGrid({ image, newCropUri }, project) {
    if (!project) {
        return { ...getPresetGridSize(PRESET_SIZES.medium, DEFAULT_FIT_MODE, image), fitMode: DEFAULT_FIT_MODE };
    }
    return newCropUri ? { ...getGridSize(project, image), fitMode: project.fitMode } : project;
}

/** Holds the choices that decide the pattern of `source` (see `useGridSource`). `draft` has them as project fields. */
export function useConversionDraft(source) {
    const { image, pixelGrid } = source;
    const { params } = useRoute();
    const { settings, updateSettings } = useSettings();
    const project = useOpenProject()?.project;
    const [stylePresetId, setStylePresetId] = useState(params.presetId ?? settings.presetId);
    const [conversionOptions, setConversionOptions] = useState(() => getInitialOptions(source, project, stylePresetId));
    const [kit, setKit] = useState({
        brandId: (project ?? settings).brandId,
        kitId: project?.kitId ?? ALL_COLORS_KIT_ID,
    });
    const sizeFields = useGridSize(getInitialGrid(source, project), image);

    const isPixelForPixel = pixelGrid !== null && conversionOptions.presetId === PRESET_IDS.pixelForPixel;
    const { widthCells, heightCells } = isPixelForPixel ? pixelGrid : sizeFields.gridSize;
    const fitMode = isPixelForPixel ? DEFAULT_FIT_MODE : sizeFields.fitMode;
    const draft = useMemo(
        () => ({ widthCells, heightCells, fitMode, ...kit, conversionOptions }),
        [widthCells, heightCells, fitMode, kit, conversionOptions],
    );

    const setPreset = (presetId) =>
        setConversionOptions((options) => (options.presetId === presetId ? options : applyPreset(options, presetId)));

    return {
        draft,
        sizeFields,
        isPixelForPixel,
        isInvalid: !isPixelForPixel && sizeFields.isInvalid,
        isUnchanged: !source.newCropUri && Object.entries(draft).every(([name, value]) => value === project[name]),
        setPixelForPixel: (isEnabled) => setPreset(isEnabled ? PRESET_IDS.pixelForPixel : stylePresetId),
        setMask: (mask) => setConversionOptions((options) => replaceMask(options, mask)),

        selectKit(nextKit) {
            setKit(nextKit);
            setConversionOptions(getPaletteFields(draft, nextKit).conversionOptions);
        },

        selectPreset(presetId) {
            setPreset(presetId);
            setStylePresetId(presetId);
            updateSettings({ presetId });
        },
    };
}
