import { useDialog } from '../contexts/DialogContext.js';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { hasMarks } from '../core/project/projectStatus.js';
import SwitchRow from './SwitchRow.js';

/** Mirrors the layout of Build and of the exports. It asks first when beads are already placed. */
export default function MirrorSwitchRow({ project, session }) {
    const { getText } = useLocalization();
    const { confirmAction } = useDialog();

    function confirmMirrorChange(isMirrored) {
        return confirmAction({
            title: getText(isMirrored ? 'mirror.enableTitle' : 'mirror.disableTitle'),
            message: getText('mirror.confirmMessage'),
            confirmLabel: getText(isMirrored ? 'mirror.enable' : 'mirror.disable'),
        });
    }

    async function handleChange(isMirrored) {
        if (!hasMarks(project) || (await confirmMirrorChange(isMirrored))) {
            session.updateProject({ isMirrored });
        }
    }

    return (
        <SwitchRow
            title={getText('mirror.title')}
            subtitle={getText('mirror.subtitle')}
            value={project.isMirrored}
            onChange={handleChange}
        />
    );
}
