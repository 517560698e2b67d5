import { getLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { getCurrentBoardIndex } from '../../core/boards/buildPosition.js';
import { getRegionPaperSize } from '../../core/chartExport/pdf/paper.js';
import { planExport } from '../../core/chartExport/planExport.js';
import { useBuildProgress } from '../../hooks/useBuildProgress.js';
import { createPreview } from './createPreview.js';

const DEFAULT_OPTIONS = {
    format: 'pdf',
    // 'wholePattern', 'allBoards' or 'oneBoard'. A PDF treats the first two alike.
    scope: 'wholePattern',
    imageStyle: 'chart',
    isActualSize: true,
    isBlackAndWhite: false,
};

/** Returns the export `options`, the bead count of each board, and a `plan` with its `preview`, or a `blocker`. */
export function useExportPlan(project) {
    const localization = useLocalization();
    const { paperSize, checkRulerMm } = useSettings().settings;
    const buildProgress = useBuildProgress();
    const [selectedOptions, setSelectedOptions] = useState(() => ({
        ...DEFAULT_OPTIONS,
        boardIndex: getCurrentBoardIndex(project, buildProgress),
    }));

    const options = useMemo(
        () => ({
            ...selectedOptions,
            paperSize: paperSize ?? getRegionPaperSize(getLocales()[0].regionCode),
            checkRulerMm,
        }),
        [selectedOptions, paperSize, checkRulerMm],
    );
    const { plan, blocker } = useMemo(
        () => planExport(project, { ...options, localization }),
        [project, options, localization],
    );
    const preview = useMemo(() => plan && createPreview(options.format, plan), [options.format, plan]);
    const updateOptions = (fields) => setSelectedOptions((previousOptions) => ({ ...previousOptions, ...fields }));

    return { options, updateOptions, boardBeadCounts: buildProgress.beadCounts, plan, preview, blocker };
}
