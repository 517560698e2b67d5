import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import Notice from '../../components/Notice.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import ShoppingListSheet from './ShoppingListSheet.js';

/** Counts the colors that are short, and opens the shopping list. */
export default function ShortageNotice({ materials, hasInventory }) {
    const { getText } = useLocalization();
    const [isListOpen, setIsListOpen] = useState(false);
    const shortColorCount = materials.filter(({ shortageCount }) => shortageCount > 0).length;

    if (shortColorCount === 0) {
        return null;
    }
    return (
        <>
            <Notice
                icon={ShoppingBasket}
                tone={hasInventory ? 'warning' : 'info'}
                message={getText(hasInventory ? 'colors.shortColorCount' : 'colors.neededColorCount', {
                    count: shortColorCount,
                })}
                actionLabel={getText('shoppingList.title')}
                onAction={() => setIsListOpen(true)}
            />
            {isListOpen && <ShoppingListSheet materials={materials} onClose={() => setIsListOpen(false)} />}
        </>
    );
}
