import { useProjects } from '../../contexts/ProjectsContext.js';
import { PROJECT_IMAGE_FIELDS } from '../../core/project/projectSchema.js';

/** Returns the absolute URI for each image field that `project` fills. */
export function useProjectImageUris(project) {
    const { getProjectImageUri } = useProjects();
    const filledFields = PROJECT_IMAGE_FIELDS.filter((field) => project[field]);
    return Object.fromEntries(filledFields.map((field) => [field, getProjectImageUri(project, project[field])]));
}
