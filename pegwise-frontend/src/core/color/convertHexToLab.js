import { convertHexToRgb } from './convertHexToRgb.js';
import { convertRgbToLab } from './convertRgbToLab.js';

export function convertHexToLab(hex) {
    return convertRgbToLab(...convertHexToRgb(hex));
}
