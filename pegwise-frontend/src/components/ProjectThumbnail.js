import { useCallback } from 'react';
import { useProjects } from '../contexts/ProjectsContext.js';
import { useAsyncTask } from '../hooks/useAsyncTask.js';
import PatternThumbnail from './PatternThumbnail.js';

/**
 * The picture of a stored project. It loads the project when it mounts and when `summary` changes, so a list loads
 * only the patterns near its viewport. A failed load marks the summary as damaged, which the parent shows.
 */
export default function ProjectThumbnail({ summary, ...thumbnailProps }) {
    const { readProject } = useProjects();
    const loadPattern = useCallback(async () => {
        const { widthCells, heightCells, cells, palette } = await readProject(summary.id);
        // An open project's session changes `cells` in place.
        return { widthCells, heightCells, cells: cells.slice(), palette };
    }, [readProject, summary]);
    const { value: pattern } = useAsyncTask(loadPattern);

    return <PatternThumbnail pattern={pattern} {...thumbnailProps} />;
}
