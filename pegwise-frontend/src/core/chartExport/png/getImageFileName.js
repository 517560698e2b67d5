import { getBoardCount } from '../../boards/boardLayout.js';
import { createFileName } from '../createFileName.js';
import { getBoardNumberRanges } from '../pegGrid.js';

/** Returns a name such as `Fox-chart.png`, `Fox-chart-board-03.png` or `Fox-chart-boards-001-045.png`. */
export function getImageFileName({ project, style, isWholePattern, regions }, imageIndex) {
    if (isWholePattern) {
        return createFileName(project.name, `-${style}.png`);
    }
    const digitCount = String(getBoardCount(project)).length;
    const ranges = getBoardNumberRanges(project, regions[imageIndex]);
    const [first, last] = [ranges[0].firstNumber, ranges.at(-1).lastNumber].map((number) =>
        String(number).padStart(digitCount, '0'),
    );
    const boardPart = first === last ? `board-${first}` : `boards-${first}-${last}`;
    return createFileName(project.name, `-${style}-${boardPart}.png`);
}
