import { StyleSheet } from 'react-native';
import ListCard from '../../../components/ListCard.js';
import Notice from '../../../components/Notice.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { spacing } from '../../../styles/tokens.js';

const VIEWS = ['beads', 'chart'];

export default function ReviewOptions({ recognition, view, onViewChange }) {
    const { getText } = useLocalization();
    const doubtfulCount = recognition.doubtfulCellIndices.length;

    return (
        <>
            <SegmentedControl
                label={getText('chartImport.review.viewLabel')}
                options={VIEWS.map((value) => ({ value, label: getText(`chartImport.review.views.${value}`) }))}
                value={view}
                onChange={onViewChange}
            />
            <Notice
                tone="warning"
                message={
                    doubtfulCount > 0
                        ? getText('chartImport.review.verifyDoubtful', { count: doubtfulCount })
                        : getText('chartImport.review.verify')
                }
            />
            <ListCard style={styles.card}>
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
    card: { paddingHorizontal: spacing.md },
});
