import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';
import AppliedInsets from './AppliedInsets.js';

/** `primary` fills the space above `secondary`, or beside it in a wide window. Both stay mounted on rotation. */
export default function TwoPaneLayout({ primary, secondary, sideWidth }) {
    const { isTwoPane, sidePaneWidth } = useLayout();

    return (
        <View style={[styles.fill, isTwoPane && styles.row]}>
            <View style={styles.fill}>
                <AppliedInsets isBottomApplied={Boolean(secondary) && !isTwoPane}>{primary}</AppliedInsets>
            </View>
            {secondary && <View style={isTwoPane && { width: sideWidth ?? sidePaneWidth }}>{secondary}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
});
