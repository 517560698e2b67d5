import { StyleSheet } from 'react-native';
import BrandPicker from '../../components/BrandPicker.js';
import Card from '../../components/Card.js';
import KitPicker from '../../components/KitPicker.js';
import { ALL_COLORS_KIT_ID } from '../../core/catalog/kits.js';
import { spacing } from '../../styles/tokens.js';

/** `onChange` receives `{ brandId, kitId }`. */
export default function KitCard({ brandId, kitId, onChange }) {
    return (
        <Card style={styles.card}>
            <BrandPicker
                brandId={brandId}
                onChange={(nextBrandId) => onChange({ brandId: nextBrandId, kitId: ALL_COLORS_KIT_ID })}
                style={styles.picker}
            />
            <KitPicker
                brandId={brandId}
                kitId={kitId}
                onChange={(nextKitId) => onChange({ brandId, kitId: nextKitId })}
                style={styles.picker}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    picker: { flexGrow: 1, flexShrink: 1 },
});
