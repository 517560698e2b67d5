import { useMemo } from 'react';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { countProgress } from '../../core/boards/countProgress.js';
import { getProgressPercent } from '../../core/boards/getProgressPercent.js';

// The crop is in the file too, but the user sees it as part of the original photo.
const COUNTED_IMAGE_FIELDS = ['sourceUri', 'cartoonUri', 'finishedPhotoUri'];

export default function ProjectFileContents({ project }) {
    const { getText, formatNumber } = useLocalization();
    const counts = useMemo(() => countProgress(project), [project]);
    const imageCount = COUNTED_IMAGE_FIELDS.filter((field) => project[field]).length;

    return (
        <>
            <Notice message={getText('export.backupNotice')} />
            <ListCard>
                <ListRow
                    title={getText('export.contents.pattern')}
                    value={getText('common.beadCount', { count: counts.beadCount })}
                />
                <ListRow title={getText('export.contents.progress')} value={`${getProgressPercent(counts)}%`} />
                <ListRow title={getText('export.contents.images')} value={formatNumber(imageCount)} />
            </ListCard>
        </>
    );
}
