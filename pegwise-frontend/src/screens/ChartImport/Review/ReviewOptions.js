import { StyleSheet } from 'react-native';
import BrandPicker from '../../../components/BrandPicker.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';

export default function ReviewOptions({ recognition, hasOutlines, onOutlinesChange }) {
    const { getText } = useLocalization();
    const doubtfulCount = recognition.doubtfulCellIndices.length;

    return (
        <>
            <Notice tone="warning" message={getText('chartImport.review.verify')} />
            <ListCard>
                <ListRow title={getText('common.brand')} isCompact>
                    <BrandPicker
                        brandId={recognition.brandId}
                        onChange={recognition.setBrandId}
                        isLabelHidden
                        style={styles.picker}
                    />
                </ListRow>
                {doubtfulCount > 0 && (
                    <SwitchRow
                        title={getText('chartImport.review.doubtful', { count: doubtfulCount })}
                        isCompact
                        value={hasOutlines}
                        onChange={onOutlinesChange}
                    />
                )}
                <SwitchRow
                    title={getText('chartImport.review.mergeIsolated')}
                    isCompact
                    value={recognition.shouldMergeIsolatedCells}
                    onChange={recognition.setShouldMergeIsolatedCells}
                />
            </ListCard>
        </>
    );
}

const styles = StyleSheet.create({
    picker: { flex: 2 },
});
