import { getBrand } from '../../core/catalog/brands.js';

/** Returns the shopping list as plain text, with one line for each of `items` (see `createShoppingList`). */
export function formatShoppingList({ project, items, bagSize }, { getText, language }) {
    const heading = getText('shoppingList.textHeading', {
        name: project.name,
        brand: getBrand(project.brandId).names[language],
        bagSize,
    });
    const lines = items.map(({ color, bagCount, shortageCount }) =>
        getText('shoppingList.textLine', {
            color: `${color.code} ${color.name}`.trim(),
            bags: getText('shoppingList.bagCount', { count: bagCount }),
            shortageCount,
        }),
    );
    return [heading, ...lines].join('\n');
}
