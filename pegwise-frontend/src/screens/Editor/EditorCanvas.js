import { useState } from 'react';
import PatternCanvas from '../../components/PatternCanvas/PatternCanvas.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import DisplayControls from './DisplayControls.js';
import { createDisplayOptions, SYMMETRIES } from './editorOptions.js';
import { useToolStroke } from './useToolStroke.js';

export default function EditorCanvas({ ref, editor, connectivityCheck }) {
    const { getText } = useLocalization();
    const { project, session } = useOpenProject();
    const [display, setDisplay] = useState(createDisplayOptions('chart'));
    const strokeCallbacks = useToolStroke(editor);
    const { isOpen: isCheckOpen, report } = connectivityCheck;

    return (
        <PatternCanvas
            {...display}
            {...strokeCallbacks}
            ref={ref}
            session={session}
            label={getText('editor.canvas')}
            controls={<DisplayControls display={display} onChange={setDisplay} />}
            isMirrored={project.isMirrored}
            isStrokeEnabled={!isCheckOpen && editor.options.toolId !== 'move'}
            selection={isCheckOpen ? null : editor.selectionOutline}
            symmetry={SYMMETRIES[editor.options.symmetryId]}
            flaggedCells={report?.loosePieces.length > 0 ? report.looseCells : null}
        />
    );
}
