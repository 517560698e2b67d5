import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import SegmentedControl from '../../../components/SegmentedControl.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { spacing } from '../../../styles/tokens.js';
import ColorChoiceRow from './ColorChoiceRow.js';
import ColorControls from './ColorControls.js';
import DetailControls from './DetailControls.js';
import ToneControls from './ToneControls.js';

const TAB_NAMES = ['colors', 'details', 'tone'];

/** The scrolling part of the Simplify sheet. Only a pattern that can be regenerated has the Details and Tone tabs. */
export default function SimplifyControls({ simplification }) {
    const { getText } = useLocalization();
    const [tabName, setTabName] = useState('colors');
    const { options, setOptions, previewTask, colorChoices, canRegenerate, canExcludeColor, savedColorCount } =
        simplification;
    // Until the first preview, the slider ends just above the saved count, so that a saved limit does not read "All".
    const availableCount = previewTask.value?.availableColors.length ?? savedColorCount + 1;
    const updateOptions = (fields) => setOptions((previousOptions) => ({ ...previousOptions, ...fields }));

    const header = (
        <>
            {canRegenerate ? (
                <SegmentedControl
                    label={getText('simplify.tabs.label')}
                    options={TAB_NAMES.map((name) => ({ value: name, label: getText(`simplify.tabs.${name}`) }))}
                    value={tabName}
                    onChange={setTabName}
                    style={styles.tabs}
                />
            ) : (
                <Text variant="label" color="textSecondary">
                    {getText('simplify.cellsOnly')}
                </Text>
            )}
            {tabName === 'colors' && (
                <ColorControls options={options} availableCount={availableCount} onChange={updateOptions} />
            )}
            {tabName === 'details' && <DetailControls options={options} onChange={updateOptions} />}
            {tabName === 'tone' && <ToneControls options={options} onChange={updateOptions} />}
        </>
    );

    return (
        <FlatList
            data={tabName === 'colors' ? colorChoices : []}
            keyExtractor={({ color }) => color.code}
            renderItem={({ item: { color, beadCount } }) => (
                <ColorChoiceRow
                    color={color}
                    beadCount={beadCount}
                    isLocked={Boolean(options.lockedCodes?.includes(color.code))}
                    isExcluded={Boolean(options.excludedCodes?.includes(color.code))}
                    canExclude={canExcludeColor}
                    setOptions={setOptions}
                />
            )}
            ListHeaderComponent={header}
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // The list spans the sheet's padding, so that it does not clip a slider's thumb or put its scroll bar over a button.
    list: { flex: 1, marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg },
    tabs: { marginVertical: spacing.xs },
});
