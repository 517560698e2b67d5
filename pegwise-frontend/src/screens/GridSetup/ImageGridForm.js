import { useMemo } from 'react';
import ListCard from '../../components/ListCard.js';
import Notice from '../../components/Notice.js';
import SaveButton from '../../components/SaveButton.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { isLargeGrid } from '../../core/conversion/coarsePattern.js';
import { countBeads } from '../../core/inventory/countBeads.js';
import { useIsCreationStep } from '../../hooks/useIsCreationStep.js';
import BoardCard from './BoardCard.js';
import ConversionPreview from './ConversionPreview.js';
import GridFormLayout from './GridFormLayout.js';
import KitCard from './KitCard.js';
import StyleAndSizeFields from './StyleAndSizeFields.js';
import SubjectMaskRow from './SubjectMask/SubjectMaskRow.js';
import { useBoardDraft } from './useBoardDraft.js';
import { useConversionDraft } from './useConversionDraft.js';
import { usePatternSaving } from './usePatternSaving.js';
import { usePreviewPatterns } from './usePreviewPatterns.js';

/** `source` is the value of `useGridSource`. */
export default function ImageGridForm({ source }) {
    const { getText } = useLocalization();
    const isCreationStep = useIsCreationStep();
    const project = useOpenProject()?.project;
    const conversion = useConversionDraft(source);
    const { board, boardFields } = useBoardDraft();
    const { draft, isPixelForPixel } = conversion;
    const preview = usePreviewPatterns(source.image, draft, conversion.isUnchanged ? project : null);
    const { pattern } = preview;
    const savePattern = usePatternSaving({ source, conversion, board, pattern });

    const materials = useMemo(() => pattern && countBeads(pattern), [pattern]);
    const beadCount = materials?.reduce((total, material) => total + material.beadCount, 0);
    // A small grid converts so quickly that saving can wait for it, and the button need not flicker.
    const isConversionReady = pattern !== null || (preview.isPending && !isLargeGrid(draft));
    const canSave = isConversionReady && !conversion.isInvalid && !boardFields.isInvalid;
    const saveLabel = getText(isCreationStep ? 'common.next' : 'common.apply');

    return (
        <GridFormLayout
            preview={
                <ConversionPreview conversion={conversion} preview={preview} board={board} beadCount={beadCount} />
            }
            footer={<SaveButton label={saveLabel} isDisabled={!canSave} onSave={savePattern} />}
        >
            {preview.error && (
                <Notice
                    tone="error"
                    message={getText('gridSetup.conversionError')}
                    actionLabel={getText('common.tryAgain')}
                    onAction={preview.retryConversion}
                />
            )}
            {beadCount === 0 && <Notice tone="warning" message={getText('gridSetup.noBeads')} />}
            {source.pixelGrid && (
                <ListCard>
                    <SwitchRow
                        title={getText('gridSetup.pixelForPixel')}
                        subtitle={getText('gridSetup.pixelForPixelHint', source.pixelGrid)}
                        value={isPixelForPixel}
                        onChange={conversion.setPixelForPixel}
                    />
                </ListCard>
            )}
            {!isPixelForPixel && (
                <StyleAndSizeFields
                    conversion={conversion}
                    board={board}
                    isFlatArtwork={source.isFlatArtwork}
                    presetPatterns={preview.presetPatterns}
                    colorCount={materials?.length ?? null}
                />
            )}
            <ListCard>
                <SubjectMaskRow
                    image={source.image}
                    subjectMask={draft.conversionOptions.subjectMask}
                    maskStrokes={draft.conversionOptions.maskStrokes}
                    onChange={conversion.setMask}
                />
            </ListCard>
            {isCreationStep && <KitCard brandId={draft.brandId} kitId={draft.kitId} onChange={conversion.selectKit} />}
            <BoardCard fields={boardFields} />
        </GridFormLayout>
    );
}
