import { StyleSheet } from 'react-native';
import MenuCard from '../../components/MenuCard.js';
import PatternThumbnail from '../../components/PatternThumbnail.js';
import ProjectThumbnail from '../../components/ProjectThumbnail.js';
import Text from '../../components/Text.js';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useSampleCard } from '../../hooks/useSampleCard.js';
import { spacing } from '../../styles/tokens.js';

const TILE_WIDTH = 96;
const PICTURE_SIZE = 68;

export default function SampleTile({ design, actions }) {
    const { summary, cardProps } = useSampleCard(design, actions);
    const width = TILE_WIDTH * useFontScale();
    const pictureProps = { view: 'flat', hasPegs: false, style: styles.picture };

    return (
        <MenuCard width={width} style={styles.tile} {...cardProps}>
            {summary ? (
                <ProjectThumbnail summary={summary} {...pictureProps} />
            ) : (
                <PatternThumbnail pattern={design.pattern} {...pictureProps} />
            )}
            <Text variant="caption" isBold numberOfLines={1} adjustsFontSizeToFit>
                {cardProps.name}
            </Text>
        </MenuCard>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        gap: 6,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        paddingHorizontal: spacing.xs,
    },
    picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
