import PackagePlus from 'lucide-react-native/icons/package-plus';
import { StyleSheet, View } from 'react-native';
import BrandPicker from '../../components/BrandPicker.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ColorSearchField from '../../components/ColorSearchField.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { spacing } from '../../styles/tokens.js';

/** The controls of `filter` (see useColorFilter.js), and the button that adds a kit. */
export default function InventoryControls({ filter, onAddKit }) {
    const { getText } = useLocalization();
    const filterOptions = [
        { value: false, label: getText('inventory.allColors') },
        { value: true, label: getText('inventory.inStock') },
    ];

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <BrandPicker brandId={filter.brandId} onChange={filter.selectBrand} style={styles.rowItem} />
                <Button
                    label={getText('inventory.addKit.title')}
                    icon={PackagePlus}
                    variant="accent"
                    isCompact
                    onPress={onAddKit}
                    style={styles.rowItem}
                />
            </View>
            <ColorSearchField value={filter.query} onChangeText={filter.setQuery} />
            <SegmentedControl
                label={getText('inventory.filter')}
                options={filterOptions}
                value={filter.isOwnedOnly}
                onChange={filter.setOwnedOnly}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    rowItem: { flexGrow: 1 },
});
