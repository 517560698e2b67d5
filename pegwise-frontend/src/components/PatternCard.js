import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors, radii, spacing } from '../styles/tokens.js';
import MenuCard from './MenuCard.js';
import ProgressBar from './ProgressBar.js';
import Text from './Text.js';

const CARD_PADDING = 6;

/** A `MenuCard` with a square `picture`, a name, one line of `details` and, with `progressPercent`, a progress bar. */
export default function PatternCard({ name, details, progressPercent = null, picture, ...cardProps }) {
    const { getText } = useLocalization();
    const hasProgress = progressPercent !== null;
    const hint = hasProgress ? getText('projects.cardHint', { details, percent: progressPercent }) : details;

    return (
        <MenuCard name={name} hint={hint} style={styles.card} {...cardProps}>
            <View style={styles.pictureFrame}>{picture}</View>
            <View style={styles.texts}>
                <Text isBold numberOfLines={1}>
                    {name}
                </Text>
                <Text variant="caption" color="textSecondary">
                    {details}
                </Text>
                {hasProgress && (
                    <View style={styles.progress}>
                        <ProgressBar
                            progress={progressPercent / 100}
                            label={getText('projects.progress')}
                            style={styles.progressBar}
                        />
                        <Text variant="caption" isBold>
                            {`${progressPercent}%`}
                        </Text>
                    </View>
                )}
            </View>
        </MenuCard>
    );
}

const styles = StyleSheet.create({
    card: { padding: CARD_PADDING },
    pictureFrame: {
        aspectRatio: 1,
        overflow: 'hidden',
        borderRadius: radii.card - CARD_PADDING,
        backgroundColor: colors.canvasBackground,
    },
    texts: { flexGrow: 1, padding: spacing.sm, paddingBottom: CARD_PADDING },
    progress: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginTop: 'auto',
        paddingTop: spacing.xs,
    },
    progressBar: { flex: 1 },
});
