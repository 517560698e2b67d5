import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useLayout } from '../../hooks/useLayout.js';
import ImageFigure from './ImageFigure.js';
import { STYLE_THUMBNAILS } from './styleThumbnails.js';

export default function StyleSample({ cartoonStyle }) {
    const { getText } = useLocalization();
    const { width, sidePaneWidth } = useLayout();
    const caption = getText('cartoon.cloud.sample', { style: getText(`cartoon.styles.${cartoonStyle}.name`) });

    return (
        <Card style={[styles.card, { maxHeight: width - sidePaneWidth }]}>
            <ImageFigure source={STYLE_THUMBNAILS[cartoonStyle]} caption={caption} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1 },
});
