import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useMemo, useState } from 'react';
import IconButton from '../../../components/IconButton.js';
import PatternCanvas from '../../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { createProjectSession } from '../../../core/editing/createProjectSession.js';
import { createProject } from '../../../core/project/createProject.js';
import ReviewOverlay from './ReviewOverlay.js';

/** The recognized cells, or in the `'chart'` view, the chart straightened onto the same cells at the same zoom. */
export default function ReviewCanvas({ recognition, skiaImage, grid, view }) {
    const { getText } = useLocalization();
    const { pattern, doubtfulCellIndices } = recognition;
    const session = useMemo(() => createProjectSession(createProject(pattern)), [pattern]);
    const [hasOutlines, setHasOutlines] = useState(true);
    const isChartVisible = view === 'chart';
    const overlayProps = {
        skiaImage,
        grid,
        isChartVisible,
        outlinedCellIndices: hasOutlines ? doubtfulCellIndices : null,
    };

    const controls = doubtfulCellIndices.length > 0 && (
        <IconButton
            icon={SquareDashed}
            label={getText('chartImport.review.outlineDoubtful')}
            isSelected={hasOutlines}
            onPress={() => setHasOutlines(!hasOutlines)}
        />
    );
    return (
        <PatternCanvas
            session={session}
            label={getText(`chartImport.review.views.${view}`)}
            controls={controls}
            renderOverlay={(geometry) => <ReviewOverlay {...geometry} {...overlayProps} />}
        />
    );
}
