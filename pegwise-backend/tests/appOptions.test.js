import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    CARTOON_STYLES,
    CARTOON_TIERS,
    DETAIL_LEVELS,
    OUTLINE_LEVELS,
} from '../../pegwise-frontend/src/core/cloudCartoon/cloudOptions.js';
import { DETAIL_SCALES, OUTLINE_WEIGHTS, STYLES, TIERS } from '../src/config/cartoonOptions.js';

function describeTiers(tiers) {
    return Object.entries(tiers).map(([name, { outputSize, optionNames }]) => ({ name, outputSize, optionNames }));
}

test('the app offers the styles that the server renders', () => {
    assert.deepEqual(CARTOON_STYLES, STYLES);
});

test('the app describes each tier as the server delivers it', () => {
    assert.deepEqual(describeTiers(CARTOON_TIERS), describeTiers(TIERS));
});

test('the app offers the levels of detail and outlines that the server accepts', () => {
    assert.deepEqual([DETAIL_LEVELS, OUTLINE_LEVELS], [DETAIL_SCALES, OUTLINE_WEIGHTS].map(Object.keys));
});
