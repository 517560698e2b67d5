import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/tokens.js';
import Text from './Text.js';

/** A heading, with `children` at the end of its line. */
export default function SectionHeader({ title, isLarge = false, children }) {
    return (
        <View style={styles.header}>
            <Text role="heading" variant={isLarge ? 'title' : 'body'} isBold style={styles.title}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
});
