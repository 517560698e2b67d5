import Button from '../../components/Button.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';

/** Buys an `offer` of `useStore`. `label` and `screenReaderLabel` name its price, and apply only once it has one. */
export default function PurchaseButton({ offer, label, screenReaderLabel = label, ...buttonProps }) {
    const { getText } = useLocalization();
    const { price, isLoading, isDisabled, onPurchase } = offer;

    if (price === null) {
        return (
            <Button label={getText(isLoading ? 'common.loading' : 'store.notAvailable')} isDisabled {...buttonProps} />
        );
    }
    return (
        <Button
            label={label}
            aria-label={screenReaderLabel}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onPurchase}
            {...buttonProps}
        />
    );
}
