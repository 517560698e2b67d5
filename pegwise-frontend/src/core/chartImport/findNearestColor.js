import { getYuvDistance } from '../conversion/sampling/dominant/getYuvDistance.js';

/** Returns the `{ index, distance }` of the item of `items` whose `color` is nearest in YUV. `index` is -1 without items. */
export function findNearestColor(items, color) {
    const nearest = { index: -1, distance: Infinity };
    for (let index = 0; index < items.length; index++) {
        const distance = getYuvDistance(items[index].color, color);
        if (distance < nearest.distance) {
            nearest.index = index;
            nearest.distance = distance;
        }
    }
    return nearest;
}
