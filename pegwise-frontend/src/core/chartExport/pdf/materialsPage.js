import { getMaterialsCaption } from '../captions.js';
import { createMaterialList, getTableCapacity } from '../shapes/materialLists.js';
import { createPath, createText, INK_COLORS, roundLength } from '../shapes/primitives.js';

// Lengths are in mm.
const HEADING_HEIGHT = 7;
const HEADING_BASELINE = 4;
const HEADING_RULE_Y = 6;

/** Returns how many of `materials` a list of `height` holds. */
export function getMaterialCapacity(materials, height) {
    return getTableCapacity(materials, height - HEADING_HEIGHT);
}

/** Returns the list of the page's `materials`, under a heading with the totals of the whole document. */
export function layoutMaterialsPage(plan, { materials }, height = plan.paper.body.height) {
    const { getText, formatNumber } = plan.localization;
    const { width } = plan.paper.body;
    const title =
        plan.boardIndex === null
            ? getText('chartExport.materials')
            : getText('chartExport.boardMaterials', { number: plan.boardIndex + 1 });

    return [
        createText(title, { x: 0, y: HEADING_BASELINE, fontSize: 4.6, isBold: true }),
        createText(getMaterialsCaption(plan.materials, getText), {
            x: width,
            y: HEADING_BASELINE,
            fontSize: 3.3,
            anchor: 'end',
            color: INK_COLORS.secondaryText,
        }),
        createPath(`M0 ${HEADING_RULE_Y}h${roundLength(width)}`, { stroke: INK_COLORS.text, strokeWidth: 0.3 }),
        createMaterialList(
            materials,
            { x: 0, y: HEADING_HEIGHT, width, height: height - HEADING_HEIGHT },
            formatNumber,
        ),
    ];
}
