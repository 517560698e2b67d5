import { startPaintStroke } from './paintTool.js';

export function startEraseStroke(context) {
    return startPaintStroke({ ...context, color: null });
}
