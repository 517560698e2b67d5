import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { radii, sizes } from '../../styles/tokens.js';

/** Buys an `offer` of `useStore`. While the offer has no price, a status of the same size replaces the button. */
export default function PurchaseButton({ offer, label, screenReaderLabel = label, variant, isCompact = false }) {
    const { getText } = useLocalization();
    const { price, isLoading, isDisabled, onPurchase } = offer;

    if (price === null) {
        return (
            <Badge
                label={getText(isLoading ? 'common.loading' : 'store.notAvailable')}
                tone="neutral"
                style={[styles.status, isCompact && styles.compactStatus]}
            />
        );
    }
    return (
        <Button
            label={label}
            aria-label={screenReaderLabel}
            variant={variant}
            isCompact={isCompact}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onPurchase}
        />
    );
}

const styles = StyleSheet.create({
    status: {
        minHeight: sizes.buttonHeight,
        justifyContent: 'center',
        paddingHorizontal: 0,
        borderRadius: radii.button,
    },
    compactStatus: { minHeight: sizes.touchTarget },
});
