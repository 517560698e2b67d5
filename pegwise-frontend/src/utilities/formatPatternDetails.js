/** Returns a line such as "58 × 58 · 20 colors". */
export function formatPatternDetails({ widthCells, heightCells, colorCount }, getText) {
    const gridSize = getText('common.gridSize', { width: widthCells, height: heightCells });
    return `${gridSize} · ${getText('common.colorCount', { count: colorCount })}`;
}
