import { StyleSheet } from 'react-native';
import PatternCard from '../../components/PatternCard.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { spacing } from '../../styles/tokens.js';
import { formatPatternDetails } from '../../utilities/formatPatternDetails.js';

export default function DesignCard({ design, ...cardProps }) {
    const { getText } = useLocalization();
    const { pattern } = design;

    return (
        <PatternCard
            name={getText(`gallery.designs.${design.id}`)}
            details={formatPatternDetails({ ...pattern, colorCount: pattern.palette.length }, getText)}
            picture={<PatternThumbnail pattern={pattern} hasPegs={false} style={styles.picture} />}
            {...cardProps}
        />
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1, margin: spacing.sm },
});
