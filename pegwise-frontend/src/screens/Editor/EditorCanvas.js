import CaseUpper from 'lucide-react-native/icons/case-upper';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flame from 'lucide-react-native/icons/flame';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useState } from 'react';
import IconButton from '../../components/IconButton.js';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { SYMMETRIES } from './editorOptions.js';
import { useToolStroke } from './useToolStroke.js';

const NEXT_VIEWS = { chart: 'beads', beads: 'ironed', ironed: 'chart' };
const VIEW_ICONS = { chart: CaseUpper, beads: CircleDot, ironed: Flame };

/** The chart starts with its lines, and the two views of the finished piece start without. */
function createDisplayOptions(view) {
    return { view, hasGrid: view === 'chart', hasBoardLines: view === 'chart' };
}

export default function EditorCanvas({ ref, editor, connectivityCheck }) {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const [display, setDisplay] = useState(createDisplayOptions('chart'));
    const strokeCallbacks = useToolStroke(editor);
    const { isOpen: isCheckOpen, report } = connectivityCheck;
    const nextView = NEXT_VIEWS[display.view];

    const controls = (
        <>
            <IconButton
                icon={Grid3x3}
                label={getText('editor.grid')}
                isSelected={display.hasGrid}
                onPress={() => setDisplay({ ...display, hasGrid: !display.hasGrid })}
            />
            <IconButton
                icon={Grid2x2}
                label={getText('editor.boardLines')}
                isSelected={display.hasBoardLines}
                onPress={() => setDisplay({ ...display, hasBoardLines: !display.hasBoardLines })}
            />
            <IconButton
                icon={VIEW_ICONS[nextView]}
                label={getText(`editor.views.${nextView}`)}
                onPress={() => setDisplay(createDisplayOptions(nextView))}
            />
        </>
    );

    return (
        <PatternCanvas
            {...display}
            {...strokeCallbacks}
            ref={ref}
            session={session}
            label={getText('editor.canvas')}
            controls={controls}
            isMirrored={project.isMirrored}
            isStrokeEnabled={!isCheckOpen && editor.options.toolId !== 'move'}
            selection={isCheckOpen ? null : editor.selectionOutline}
            symmetry={SYMMETRIES[editor.options.symmetryId]}
            flaggedCells={report?.loosePieces.length > 0 ? report.looseCells : null}
        />
    );
}
