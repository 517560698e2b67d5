import CaseUpper from 'lucide-react-native/icons/case-upper';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useRef } from 'react';
import IconButton from '../../components/IconButton.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useMenu } from '../../hooks/useMenu.js';
import { createDisplayOptions } from './editorOptions.js';

const VIEW_ICONS = { chart: CaseUpper, beads: CircleDot, ironed: Flame };

/** The editor's buttons in the canvas toolbar. `display` is a result of `createDisplayOptions`. */
export default function DisplayControls({ display, onChange }) {
    const { getText } = useLocalization();
    const { showMenu } = useMenu();
    const anchorRef = useRef(null);

    function showViewMenu() {
        const items = Object.entries(VIEW_ICONS).map(([view, icon]) => ({
            icon,
            label: getText(`editor.views.${view}`),
            onSelect: () => onChange(createDisplayOptions(view)),
        }));
        showMenu({ title: getText('editor.view'), items, anchorRef });
    }

    return (
        <>
            <IconButton
                icon={Grid3x3}
                label={getText('editor.grid')}
                isSelected={display.hasGrid}
                onPress={() => onChange({ ...display, hasGrid: !display.hasGrid })}
            />
            <IconButton
                icon={Grid2x2}
                label={getText('editor.boardLines')}
                isSelected={display.hasBoardLines}
                onPress={() => onChange({ ...display, hasBoardLines: !display.hasBoardLines })}
            />
            <IconButton ref={anchorRef} icon={Eye} label={getText('editor.view')} onPress={showViewMenu} />
        </>
    );
}
