import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Notice from '../../../components/Notice.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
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
    const { options, setOptions, canRegenerate, canExcludeColor } = simplification;
    const { availableColors = [], colorChoices = [] } = simplification.previewTask.value ?? {};
    const updateOptions = (fields) => setOptions((previousOptions) => ({ ...previousOptions, ...fields }));

    const header = (
        <>
            {canRegenerate && (
                <SegmentedControl
                    label={getText('simplify.tabs.label')}
                    options={TAB_NAMES.map((name) => ({ value: name, label: getText(`simplify.tabs.${name}`) }))}
                    value={tabName}
                    onChange={setTabName}
                    style={styles.tabs}
                />
            )}
            {tabName === 'colors' && (
                <ColorControls options={options} availableCount={availableColors.length} onChange={updateOptions} />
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
            ListFooterComponent={canRegenerate ? null : <Notice message={getText('simplify.cellsOnly')} />}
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
