import { drawCells } from '../drawCells.js';
import { drawLabels } from '../drawLabels.js';
import { recordPicture } from '../recordPicture.js';

/** The calls into Skia that `createPatternRecorder` makes. */
export const skiaRenderer = { recordPicture, drawCells, drawLabels };
