import { useMemo, useState } from 'react';
import { getProjectCandidateColors } from '../../../core/conversion/getProjectCandidateColors.js';
import { countBeadsByCode, listColorChoices } from '../../../core/conversion/simplification/colorChoices.js';
import { canRegeneratePattern } from '../../../core/project/projectStatus.js';
import { useSimplificationPreview } from './useSimplificationPreview.js';

const NO_OPTIONS = {};

/**
 * Holds the draft options of the Simplify sheet and computes their preview. An untouched pattern is regenerated from
 * its image. Any other is simplified from its cells, which keeps the user's edits.
 */
export function useSimplification(project) {
    const canRegenerate = useMemo(() => canRegeneratePattern(project), [project]);
    const savedCounts = useMemo(() => countBeadsByCode(project), [project]);
    const initialOptions = canRegenerate ? project.conversionOptions : NO_OPTIONS;
    const [options, setOptions] = useState(initialOptions);

    const previewTask = useSimplificationPreview({ project, options, canRegenerate });
    const preview = previewTask.value;
    const colorChoices = useMemo(
        () => (preview ? listColorChoices(preview, project.brandId, savedCounts) : []),
        [preview, project.brandId, savedCounts],
    );

    const allowedColorCount = canRegenerate
        ? getProjectCandidateColors({ ...project, conversionOptions: options }).length
        : savedCounts.size - (options.excludedCodes?.length ?? 0);

    return {
        options,
        setOptions,
        previewTask,
        colorChoices,
        canRegenerate,
        canExcludeColor: allowedColorCount > 1,
        canApply: options !== initialOptions && !previewTask.isPending && !previewTask.error,
        savedColorCount: savedCounts.size,
        // The conversion options no longer reproduce a pattern that was simplified from its cells.
        projectFields: canRegenerate ? { conversionOptions: options } : { hasManualEdits: true },
    };
}
