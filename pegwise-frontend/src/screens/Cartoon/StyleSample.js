import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { sizes, spacing } from '../../styles/tokens.js';
import FittedImage from './FittedImage.js';
import { STYLE_THUMBNAILS } from './styleThumbnails.js';

export default function StyleSample({ cartoonStyle }) {
    const { getText } = useLocalization();
    const caption = getText('cartoon.cloud.sample', { style: getText(`cartoon.styles.${cartoonStyle}.name`) });

    return (
        <Card style={styles.card}>
            <FittedImage source={STYLE_THUMBNAILS[cartoonStyle]} label={caption} />
            <Text aria-hidden variant="label" isBold color="textSecondary" align="center">
                {caption}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        maxHeight: '100%',
        aspectRatio: 0.95,
        gap: spacing.sm,
    },
});
