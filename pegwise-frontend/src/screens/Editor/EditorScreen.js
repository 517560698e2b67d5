import { useRef } from 'react';
import HistoryButtons from '../../components/HistoryButtons.js';
import ProjectScreen from '../../components/ProjectScreen.js';
import TwoPaneLayout from '../../components/TwoPaneLayout.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import BottomPanel from './BottomPanel.js';
import ConnectivityPanel from './ConnectivityPanel.js';
import EditorCanvas from './EditorCanvas.js';
import SidePanel from './SidePanel.js';
import { useConnectivityCheck } from './useConnectivityCheck.js';
import { useEditor } from './useEditor.js';
import { usePatternActions } from './usePatternActions.js';

// Three tools wide, which leaves most of a portrait tablet to the canvas.
const PORTRAIT_SIDE_WIDTH = 232;

export default function EditorScreen() {
    const { getText } = useLocalization();
    const { isTwoPane, isLandscape } = useLayout();
    const { widthCells, heightCells, isMirrored } = useOpenProject().project;
    const canvasRef = useRef(null);
    const editor = useEditor();
    const connectivityCheck = useConnectivityCheck();
    const actions = { ...usePatternActions(editor), openCheck: connectivityCheck.openCheck };
    const subtitle = getText(isMirrored ? 'editor.mirroredSize' : 'common.gridSize', {
        width: widthCells,
        height: heightCells,
    });

    const ToolPanel = isTwoPane ? SidePanel : BottomPanel;
    const panel = connectivityCheck.isOpen ? (
        <ConnectivityPanel check={connectivityCheck} onShowCell={(cell) => canvasRef.current.showCell(cell)} />
    ) : (
        <ToolPanel editor={editor} actions={actions} />
    );

    return (
        <ProjectScreen activeTab="Editor" subtitle={subtitle} headerActions={<HistoryButtons />}>
            <TwoPaneLayout
                sideWidth={isLandscape ? undefined : PORTRAIT_SIDE_WIDTH}
                primary={<EditorCanvas ref={canvasRef} editor={editor} connectivityCheck={connectivityCheck} />}
                secondary={panel}
            />
        </ProjectScreen>
    );
}
