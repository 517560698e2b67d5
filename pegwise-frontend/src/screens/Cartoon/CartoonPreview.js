import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import PatternPreview from '../../components/PatternPreview.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useProjects } from '../../contexts/ProjectsContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import { radii, spacing } from '../../styles/tokens.js';
import FittedImage from './FittedImage.js';

// In a narrow window, the card leaves this much height for the header, the tabs, the slider and the footer.
const SURROUNDING_HEIGHT = 410;
const MIN_STACKED_HEIGHT = 240;
const ROW_HEIGHT = 136;

function Figure({ caption, style, children }) {
    return (
        <View style={[styles.figure, style]}>
            {children}
            <Text aria-hidden variant="caption" isBold color="textSecondary" align="center">
                {caption}
            </Text>
        </View>
    );
}

/** The open project's photo beside `cartoonUri`, with the resulting `pattern`. `children` float over the card. */
export default function CartoonPreview({ cartoonUri, pattern, children }) {
    const { getText } = useLocalization();
    const { getProjectImageUri } = useProjects();
    const { project } = useOpenProject();
    const { isTwoPane, isCompactHeight, height } = useLayout();
    const stackedHeight = height - SURROUNDING_HEIGHT;
    const isSingleRow = !isTwoPane && stackedHeight < MIN_STACKED_HEIGHT;
    const hasImageColumn = isTwoPane && isCompactHeight;
    const sizeStyle = isTwoPane ? styles.fill : { height: isSingleRow ? ROW_HEIGHT : stackedHeight };
    const imageUris = { before: getProjectImageUri(project, project.croppedUri), after: cartoonUri };

    return (
        <Card style={[styles.group, sizeStyle, (isSingleRow || hasImageColumn) && styles.row]}>
            <View style={[styles.group, isSingleRow ? styles.double : styles.fill, !hasImageColumn && styles.row]}>
                {Object.entries(imageUris).map(([name, uri]) => (
                    <Figure key={name} caption={getText(`cartoon.preview.${name}`)}>
                        <FittedImage source={uri} label={getText(`cartoon.preview.${name}`)} />
                    </Figure>
                ))}
            </View>
            <Figure caption={getText('cartoon.preview.pattern')} style={!isSingleRow && styles.largeFigure}>
                <PatternPreview
                    pattern={pattern}
                    label={getText('cartoon.preview.pattern')}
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
    double: { flex: 2, flexBasis: spacing.sm },
    figure: { flex: 1, gap: spacing.xs },
    largeFigure: { flex: 1.3 },
});
