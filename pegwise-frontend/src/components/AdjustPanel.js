import { ScrollView, StyleSheet } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { sizes, spacing } from '../styles/tokens.js';
import Button from './Button.js';
import Footer from './Footer.js';

/** The `controls` of an `AdjustLayout`: `children` above a Next button. */
export default function AdjustPanel({ canContinue = true, onNext, children }) {
    const { getText } = useLocalization();

    return (
        <>
            <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.controls}
            >
                {children}
            </ScrollView>
            <Footer>
                <Button label={getText('common.next')} isDisabled={!canContinue} onPress={onNext} />
            </Footer>
        </>
    );
}

const styles = StyleSheet.create({
    controls: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
});
