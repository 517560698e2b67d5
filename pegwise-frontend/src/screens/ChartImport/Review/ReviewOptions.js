import Notice from '../../../components/Notice.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';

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
        </>
    );
}
