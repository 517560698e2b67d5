/** Returns the number of marks of `project` that `replacePattern` would clear to apply `pattern`. */
export function countClearedMarks(project, pattern) {
    const { progress } = project;
    let clearedCount = 0;
    for (let cellIndex = progress.indexOf(1); cellIndex !== -1; cellIndex = progress.indexOf(1, cellIndex + 1)) {
        const fromColor = project.palette[project.cells[cellIndex] - 1];
        const toColor = pattern.palette[pattern.cells[cellIndex] - 1];
        if (fromColor.code !== toColor?.code || fromColor.brandId !== toColor.brandId) {
            clearedCount++;
        }
    }
    return clearedCount;
}
