import ShareIcon from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { FlatList, Share, StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import ColorSummary from '../../components/ColorSummary.js';
import Divider from '../../components/Divider.js';
import FieldError from '../../components/FieldError.js';
import ListRow from '../../components/ListRow.js';
import NumberInput from '../../components/NumberInput.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useOpenProject } from '../../contexts/OpenProjectContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { createShoppingList } from '../../core/inventory/shortages.js';
import { sortMaterials } from '../../core/inventory/sortMaterials.js';
import { BAG_SIZE_RANGE } from '../../core/project/limits.js';
import { useNumberField } from '../../hooks/useNumberField.js';
import { spacing } from '../../styles/tokens.js';
import { getPopoverAnchor } from '../../utilities/getPopoverAnchor.js';
import { formatShoppingList } from './formatShoppingList.js';

function ShoppingListRow({ color, shortageCount, bagCount }) {
    const { getText } = useLocalization();

    return (
        <>
            <Divider />
            <View accessible style={styles.row}>
                <ColorSummary color={color} detail={getText('colors.shortage', { shortageCount })} />
                <Text isBold>{getText('shoppingList.bagCount', { count: bagCount })}</Text>
            </View>
        </>
    );
}

export default function ShoppingListSheet({ materials, onClose }) {
    const localization = useLocalization();
    const { getText } = localization;
    const { project } = useOpenProject();
    const { settings, updateSettings } = useSettings();
    const { showSnackbar } = useSnackbar();
    const shareButtonRef = useRef(null);
    const bagSizeField = useNumberField({
        value: settings.bagSize,
        range: BAG_SIZE_RANGE,
        onChange: (bagSize) => updateSettings({ bagSize }),
    });
    const items = createShoppingList(sortMaterials(materials, 'code'), settings.bagSize);
    const totalBagCount = items.reduce((total, { bagCount }) => total + bagCount, 0);

    async function shareList() {
        const message = formatShoppingList({ project, items, bagSize: settings.bagSize }, localization);
        try {
            await Share.share({ message }, { anchor: getPopoverAnchor(shareButtonRef) });
        } catch {
            showSnackbar({ message: getText('shoppingList.shareFailed') });
        }
    }

    return (
        <BottomSheet
            title={getText('shoppingList.title')}
            subtitle={getText('shoppingList.totalBagCount', { count: totalBagCount })}
            isScrollable={false}
            onClose={onClose}
            footer={
                <Button
                    ref={shareButtonRef}
                    label={getText('shoppingList.share')}
                    icon={ShareIcon}
                    isDisabled={bagSizeField.isInvalid}
                    onPress={shareList}
                />
            }
        >
            <FlatList
                data={items}
                keyExtractor={({ color }) => color.code}
                renderItem={({ item }) => <ShoppingListRow {...item} />}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={
                    <View>
                        <ListRow title={getText('shoppingList.bagSize')}>
                            <NumberInput label={getText('shoppingList.bagSize')} {...bagSizeField} />
                        </ListRow>
                        {bagSizeField.isInvalid && (
                            <FieldError message={getText('common.wholeNumberError', BAG_SIZE_RANGE)} />
                        )}
                    </View>
                }
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
