import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import OptionCard from '../../components/OptionCard.js';
import OptionGrid from '../../components/OptionGrid.js';
import SectionHeader from '../../components/SectionHeader.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { CARTOON_STYLES } from '../../core/cloudCartoon/cloudOptions.js';
import { radii, spacing } from '../../styles/tokens.js';
import { STYLE_THUMBNAILS } from './styleThumbnails.js';
import { useColumnCount } from './useColumnCount.js';

export default function StyleOptions({ value, onChange }) {
    const { getText } = useLocalization();
    const columnCount = useColumnCount({ largeTextColumnCount: 2 });

    return (
        <>
            <SectionHeader title={getText('cartoon.cloud.style')}>
                <Text variant="caption" color="textSecondary" align="right" style={styles.description}>
                    {getText(`cartoon.styles.${value}.description`)}
                </Text>
            </SectionHeader>
            <OptionGrid label={getText('cartoon.cloud.style')} columnCount={columnCount}>
                {CARTOON_STYLES.map((style) => (
                    <OptionCard
                        key={style}
                        label={getText(`cartoon.styles.${style}.name`)}
                        accessibilityHint={getText(`cartoon.styles.${style}.description`)}
                        isSelected={style === value}
                        onPress={() => onChange(style)}
                        style={styles.card}
                    >
                        <Image source={STYLE_THUMBNAILS[style]} style={styles.thumbnail} />
                        <Text variant="label" isBold align="center">
                            {getText(`cartoon.styles.${style}.name`)}
                        </Text>
                    </OptionCard>
                ))}
            </OptionGrid>
        </>
    );
}

const styles = StyleSheet.create({
    description: { flex: 3 },
    card: { flexGrow: 1, justifyContent: 'flex-start', gap: 2, paddingTop: spacing.xs, paddingBottom: 2 },
    thumbnail: { width: '100%', aspectRatio: 1.3, borderRadius: radii.input },
});
