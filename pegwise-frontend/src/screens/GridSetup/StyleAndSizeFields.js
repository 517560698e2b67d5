import Shapes from 'lucide-react-native/icons/shapes';
import Notice from '../../components/Notice.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { PRESET_IDS } from '../../core/conversion/presets.js';
import GridSizeFields from './GridSizeFields.js';
import PresetOptions from './PresetOptions.js';

const FIT_MODES = ['proportion', 'fit'];

/** `conversion` comes from `useConversionDraft`. */
export default function StyleAndSizeFields({ conversion, board, isFlatArtwork, presetPatterns, colorCount }) {
    const { getText } = useLocalization();
    const { draft, sizeFields, selectPreset } = conversion;
    const { presetId } = draft.conversionOptions;

    return (
        <>
            <PresetOptions
                draft={draft}
                presetPatterns={presetPatterns}
                colorCount={colorCount}
                onSelect={selectPreset}
            />
            {isFlatArtwork && presetId !== PRESET_IDS.flatArtwork && (
                <Notice
                    icon={Shapes}
                    message={getText('gridSetup.flatSuggestion')}
                    actionLabel={getText('gridSetup.flatSuggestionAction')}
                    onAction={() => selectPreset(PRESET_IDS.flatArtwork)}
                />
            )}
            <GridSizeFields sizeFields={sizeFields} board={board} />
            <SegmentedControl
                label={getText('gridSetup.fitMode')}
                options={FIT_MODES.map((value) => ({ value, label: getText(`gridSetup.fitModes.${value}`) }))}
                value={sizeFields.fitMode}
                onChange={sizeFields.setFitMode}
            />
        </>
    );
}
