import { ARTKAL_A_PALETTE } from './palettes/artkalA.js';
import { ARTKAL_C_PALETTE } from './palettes/artkalC.js';
import { ARTKAL_M_PALETTE } from './palettes/artkalM.js';
import { ARTKAL_S_PALETTE } from './palettes/artkalS.js';
import { COCO_PALETTE } from './palettes/coco.js';
import { HAMA_MIDI_PALETTE } from './palettes/hamaMidi.js';
import { HAMA_MINI_PALETTE } from './palettes/hamaMini.js';
import { MANMAN_PALETTE } from './palettes/manman.js';
import { MARD_PALETTE } from './palettes/mard.js';
import { MIXIAOWO_PALETTE } from './palettes/mixiaowo.js';
import { NABBI_PALETTE } from './palettes/nabbi.js';
import { PANPAN_PALETTE } from './palettes/panpan.js';
import { PERLER_MIDI_PALETTE } from './palettes/perlerMidi.js';
import { PERLER_MINI_PALETTE } from './palettes/perlerMini.js';

// All but the color number, which keeps at least two digits: 80-19001 is 01, and 80-15200 is 200.
const PERLER_CODE_PREFIX = /^(80-1\d|PER17)0?/;
// The letter of the series: S100 is 100, and MA10 is A10.
const ARTKAL_CODE_PREFIX = /^[ACMS]/;

/**
 * A row of `paletteRows` is `[code, hex, name, finish]`; an omitted name is empty and an omitted finish is solid.
 * `codePrefix` matches the part of a code that its cell label omits. The About screen credits the data's sources.
 */
export const BRANDS = [
    {
        id: 'perler-midi',
        names: { en: 'Perler Midi', 'zh-Hans': 'Perler Midi' },
        paletteRows: PERLER_MIDI_PALETTE,
        codePrefix: PERLER_CODE_PREFIX,
    },
    {
        id: 'perler-mini',
        names: { en: 'Perler Mini', 'zh-Hans': 'Perler Mini' },
        paletteRows: PERLER_MINI_PALETTE,
        codePrefix: PERLER_CODE_PREFIX,
    },
    { id: 'hama-midi', names: { en: 'Hama Midi', 'zh-Hans': 'Hama Midi' }, paletteRows: HAMA_MIDI_PALETTE },
    { id: 'hama-mini', names: { en: 'Hama Mini', 'zh-Hans': 'Hama Mini' }, paletteRows: HAMA_MINI_PALETTE },
    {
        id: 'artkal-s',
        names: { en: 'Artkal S', 'zh-Hans': '优肯 S 系列' },
        paletteRows: ARTKAL_S_PALETTE,
        codePrefix: ARTKAL_CODE_PREFIX,
    },
    {
        id: 'artkal-c',
        names: { en: 'Artkal C', 'zh-Hans': '优肯 C 系列' },
        paletteRows: ARTKAL_C_PALETTE,
        codePrefix: ARTKAL_CODE_PREFIX,
    },
    {
        id: 'artkal-a',
        names: { en: 'Artkal A', 'zh-Hans': '优肯 A 系列' },
        paletteRows: ARTKAL_A_PALETTE,
        codePrefix: ARTKAL_CODE_PREFIX,
    },
    {
        id: 'artkal-m',
        names: { en: 'Artkal M', 'zh-Hans': '优肯 M 系列' },
        paletteRows: ARTKAL_M_PALETTE,
        codePrefix: ARTKAL_CODE_PREFIX,
    },
    { id: 'nabbi', names: { en: 'Nabbi', 'zh-Hans': 'Nabbi' }, paletteRows: NABBI_PALETTE },
    { id: 'mard', names: { en: 'MARD', 'zh-Hans': 'MARD' }, paletteRows: MARD_PALETTE },
    { id: 'coco', names: { en: 'COCO', 'zh-Hans': 'COCO 可可' }, paletteRows: COCO_PALETTE },
    { id: 'manman', names: { en: 'Manman', 'zh-Hans': '漫漫' }, paletteRows: MANMAN_PALETTE },
    { id: 'panpan', names: { en: 'Panpan', 'zh-Hans': '盼盼' }, paletteRows: PANPAN_PALETTE },
    { id: 'mixiaowo', names: { en: 'Mixiaowo', 'zh-Hans': '咪小窝' }, paletteRows: MIXIAOWO_PALETTE },
];

export function getBrand(brandId) {
    const brand = BRANDS.find(({ id }) => id === brandId);
    if (!brand) {
        throw new RangeError(`brandId must be the id of a catalog brand, received ${brandId}`);
    }
    return brand;
}
