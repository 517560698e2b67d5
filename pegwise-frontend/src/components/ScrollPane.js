import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../styles/tokens.js';
import Footer from './Footer.js';
import FormScrollView from './FormScrollView.js';

/** A padded, centered, scrolling column, with `footer` fixed below it. */
export default function ScrollPane({ footer, maxWidth = sizes.maxFormWidth, children, ...scrollViewProps }) {
    const insets = useSafeAreaInsets();
    const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

    return (
        <View style={styles.pane}>
            <FormScrollView contentContainerStyle={[styles.content, { maxWidth, paddingBottom }]} {...scrollViewProps}>
                {children}
            </FormScrollView>
            {footer && <Footer>{footer}</Footer>}
        </View>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    content: { flexGrow: 1, alignSelf: 'center', width: '100%', gap: spacing.md, padding: spacing.lg },
});
