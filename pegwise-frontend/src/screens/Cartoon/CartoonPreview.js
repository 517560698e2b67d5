import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import PatternPreview from '../../components/PatternPreview.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useWindowInsets } from '../../contexts/OverlayContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { radii, spacing } from '../../styles/tokens.js';
import Figure from './Figure.js';
import ImageFigure from './ImageFigure.js';

// In a narrow window, the card leaves this much height for the header, the tabs, the slider and the footer.
const SURROUNDING_HEIGHT = 340;
const MIN_STACKED_HEIGHT = 240;
const SINGLE_ROW_HEIGHT = 136;
// Two square images above a square pattern are this many times as high as they are wide.
const STACKED_ASPECT = 1.55;

/** The open project's photo beside `cartoonUri`, with the resulting `pattern`. `children` float over the card. */
export default function CartoonPreview({ cartoonUri, pattern, children }) {
    const { getText } = useLocalization();
    const { getProjectImageUri } = useProjects();
    const { project } = useOpenProject();
    const { isTwoPane, isLandscape, width, height, sidePaneWidth } = useLayout();
    const insets = useWindowInsets();
    const stackedHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
    const isSingleRow = !isTwoPane && stackedHeight < MIN_STACKED_HEIGHT;
    const sizeStyle = isTwoPane
        ? { flex: 1, maxHeight: (width - sidePaneWidth) * STACKED_ASPECT }
        : { height: isSingleRow ? SINGLE_ROW_HEIGHT : stackedHeight };
    const patternCaption = getText('cartoon.preview.pattern');

    return (
        <Card style={[styles.group, sizeStyle, (isSingleRow || isLandscape) && styles.row]}>
            <View style={[styles.group, isSingleRow ? styles.twoColumns : styles.fill, !isLandscape && styles.row]}>
                <ImageFigure
                    source={getProjectImageUri(project, project.croppedUri)}
                    caption={getText('cartoon.preview.before')}
                />
                <ImageFigure source={cartoonUri} caption={getText('cartoon.preview.after')} />
            </View>
            <Figure
                aspectRatio={project.widthCells / project.heightCells}
                caption={patternCaption}
                style={!isSingleRow && (isTwoPane ? styles.double : styles.enlarged)}
            >
                <PatternPreview
                    pattern={pattern}
                    label={patternCaption}
                    borderRadius={radii.input}
                    style={styles.fill}
                />
            </Figure>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
    row: { flexDirection: 'row' },
    fill: { flex: 1 },
    enlarged: { flex: 1.3 },
    double: { flex: 2 },
    twoColumns: { flexGrow: 2, flexBasis: spacing.sm },
});
