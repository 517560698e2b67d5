import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { colors, sizes, spacing } from '../../styles/tokens.js';

export default function BoardFinishedBar({ board, children }) {
    const { getText } = useLocalization();

    return (
        <View style={styles.bar}>
            <CircleCheck size={sizes.icon} color={colors.success} />
            <Text role="alert" isBold style={styles.message}>
                {getText('build.boardFinished', { number: board.number })}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.md,
    },
    message: { flexShrink: 1 },
});
