/** Returns the shapes of a chart without their groups. */
export function listShapes(shapes) {
    return shapes.flatMap((shape) => (shape.type === 'group' ? listShapes(shape.shapes) : [shape]));
}

/** Returns the text of every text and label shape, in drawing order. */
export function listTexts(shapes) {
    return listShapes(shapes).flatMap(({ text }) => text ?? []);
}
