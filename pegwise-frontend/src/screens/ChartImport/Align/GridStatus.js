import CircleCheck from 'lucide-react-native/icons/circle-check';
import Move from 'lucide-react-native/icons/move';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { colors, sizes, spacing } from '../../../styles/tokens.js';

const APPEARANCES = {
    detecting: { Icon: ScanLine, color: 'textSecondary' },
    found: { Icon: CircleCheck, color: 'success' },
    notFound: { Icon: TriangleAlert, color: 'warning' },
    manual: { Icon: Move, color: 'textPrimary' },
    notCounted: { Icon: TriangleAlert, color: 'warning' },
};

/** Says where the grid came from, and what to do next. */
export default function GridStatus({ status }) {
    const { getText } = useLocalization();
    const { Icon, color } = APPEARANCES[status];

    return (
        <View accessible aria-live="polite" style={styles.status}>
            <View style={styles.heading}>
                <Icon size={sizes.smallIcon} color={colors[color]} />
                <Text isBold color={color} style={styles.title}>
                    {getText(`chartImport.align.status.${status}.title`)}
                </Text>
            </View>
            <Text variant="label" color="textSecondary">
                {getText(`chartImport.align.status.${status}.hint`)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    // Room for a hint of two lines, so that the canvas keeps its size when the status changes during a drag.
    status: { minHeight: 64, gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1 },
});
