import TaskProgress from '../../components/TaskProgress.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { isLargeGrid } from '../../core/conversion/coarsePattern.js';
import GridPreview from './GridPreview.js';
import { PRESET_SIZES } from './gridSizes.js';

/** `conversion` comes from `useConversionDraft`, and `preview` from `usePreviewPatterns`. */
export default function ConversionPreview({ conversion, preview, board, beadCount }) {
    const { getText } = useLocalization();
    const { draft, isPixelForPixel, sizeFields } = conversion;
    const canCancel = isLargeGrid(draft) && !isPixelForPixel;
    const cancelConversion = () => sizeFields.selectPresetSize(PRESET_SIZES.large);

    return (
        <GridPreview
            pattern={preview.visiblePattern}
            layout={{ ...draft, ...board }}
            beadCountText={
                preview.pattern ? getText('common.beadCount', { count: beadCount }) : getText('gridSetup.countingBeads')
            }
        >
            {preview.isPending && (
                <TaskProgress
                    message={getText('gridSetup.converting')}
                    progress={preview.progress}
                    onCancel={canCancel ? cancelConversion : undefined}
                />
            )}
        </GridPreview>
    );
}
