import { useState } from 'react';
import { View } from 'react-native';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import FieldError from '../../components/FieldError.js';
import KitPicker from '../../components/KitPicker.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import { useInventory } from '../../contexts/InventoryContext.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { getBrand } from '../../core/catalog/brands.js';
import { getKit, getKits } from '../../core/catalog/kits.js';
import { getKitDeltas, negateCountDeltas } from '../../core/inventory/ownedCounts.js';
import { BAG_SIZE_RANGE } from '../../core/project/limits.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { parseNumberInput } from '../../utilities/parseNumberInput.js';

/** Adds the same quantity of every color of a kit to the inventory, then calls `onAdd` with the kit's codes. */
export default function AddKitSheet({ brandId, onAdd, onClose }) {
    const { getText, language } = useLocalization();
    const { settings } = useSettings();
    const { getOwnedCounts, addOwnedCounts } = useInventory();
    const { showSnackbar } = useSnackbar();
    const { runAction } = useExclusiveAction();
    const [allColorsKit, firstRetailKit] = getKits(brandId);
    const [kitId, setKitId] = useState((firstRetailKit ?? allColorsKit).id);
    const [quantityText, setQuantityText] = useState(String(settings.bagSize));
    const quantity = parseNumberInput(quantityText, BAG_SIZE_RANGE);
    const { codes } = getKit({ brandId, kitId });

    function addKit() {
        const deltas = getKitDeltas(getOwnedCounts(brandId), codes, quantity);
        addOwnedCounts(brandId, deltas);
        onAdd(codes);
        onClose();
        showSnackbar({
            message: getText('inventory.addKit.added', { colorCount: codes.length, quantity }),
            actionLabel: getText('common.undo'),
            onAction: () => addOwnedCounts(brandId, negateCountDeltas(deltas)),
        });
    }

    return (
        <BottomSheet
            title={getText('inventory.addKit.title')}
            subtitle={getBrand(brandId).names[language]}
            onClose={onClose}
            footer={
                <Button
                    label={getText('inventory.addKit.confirm', { colorCount: codes.length })}
                    isDisabled={quantity === null}
                    onPress={() => runAction(addKit)}
                />
            }
        >
            <KitPicker brandId={brandId} kitId={kitId} onChange={setKitId} />
            <View>
                <ListRow
                    title={getText('inventory.addKit.quantity')}
                    subtitle={getText('inventory.addKit.quantityHint')}
                >
                    <NumberInput
                        label={getText('inventory.addKit.quantity')}
                        text={quantityText}
                        range={BAG_SIZE_RANGE}
                        isInvalid={quantity === null}
                        onChangeText={setQuantityText}
                    />
                </ListRow>
                {quantity === null && <FieldError message={getText('common.wholeNumberError', BAG_SIZE_RANGE)} />}
            </View>
        </BottomSheet>
    );
}
