import { useFontScale } from '../../hooks/useFontScale.js';
import { useLayout } from '../../hooks/useLayout.js';

// In a shorter window, a pinned preview and the keyboard would leave no room for the focused input.
const MIN_PINNED_WINDOW_HEIGHT = 720;

/** Returns where the preview is: `'pane'` beside the form, `'pinned'` above it, or `'inline'` scrolling with it. */
export function usePreviewPlacement() {
    const { isTwoPane, height } = useLayout();
    const fontScale = useFontScale();

    if (isTwoPane) {
        return 'pane';
    }
    return height >= MIN_PINNED_WINDOW_HEIGHT * fontScale ? 'pinned' : 'inline';
}
