import { useFontScale } from '../../hooks/useFontScale.js';

const DEFAULT_COLUMN_COUNT = 3;
// With larger text, an option's name does not fit in a third of a phone's width.
const MAX_DEFAULT_FONT_SCALE = 1.15;

export function useColumnCount({ largeTextColumnCount }) {
    return useFontScale() > MAX_DEFAULT_FONT_SCALE ? largeTextColumnCount : DEFAULT_COLUMN_COUNT;
}
