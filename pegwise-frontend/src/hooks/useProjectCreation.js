import uuid from 'react-native-uuid';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useSettings } from '../contexts/SettingsContext.js';
import { ALL_COLORS_KIT_ID } from '../core/catalog/kits.js';
import { createProject } from '../core/project/createProject.js';
import { MAX_PROJECT_NAME_LENGTH } from '../core/project/limits.js';

/** Returns `saveNewProject(fields, imageUris)`, which fills in the id, a default name and the user's defaults. */
export function useProjectCreation() {
    const { getText } = useLocalization();
    const { addProject, getSummaries } = useProjects();
    const { brandId, secondsPerBead } = useSettings().settings;

    function getDefaultName() {
        const usedNames = new Set(getSummaries().map(({ name }) => name));
        let number = 1;
        while (usedNames.has(getText('gridSetup.defaultName', { number }))) {
            number++;
        }
        return getText('gridSetup.defaultName', { number });
    }

    return function saveNewProject({ name, ...fields }, imageUris) {
        const project = createProject({
            id: uuid.v4(),
            name: name && name.length <= MAX_PROJECT_NAME_LENGTH ? name : getDefaultName(),
            brandId,
            kitId: ALL_COLORS_KIT_ID,
            secondsPerBead,
            ...fields,
        });
        return addProject(project, imageUris);
    };
}
