import { useMemo } from 'react';
import PatternCanvas from '../../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { createProjectSession } from '../../../core/editing/createProjectSession.js';
import { createProject } from '../../../core/project/createProject.js';
import ReviewOverlay from './ReviewOverlay.js';

/** The recognized cells, or in the `'chart'` view, the chart straightened onto the same cells at the same zoom. */
export default function ReviewCanvas({ pattern, view, ...overlayProps }) {
    const { getText } = useLocalization();
    const session = useMemo(() => createProjectSession(createProject(pattern)), [pattern]);

    return (
        <PatternCanvas
            session={session}
            label={getText(`chartImport.review.views.${view}`)}
            renderOverlay={(geometry) => (
                <ReviewOverlay {...geometry} {...overlayProps} isChartVisible={view === 'chart'} />
            )}
        />
    );
}
