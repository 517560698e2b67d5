import { render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import PatternThumbnail from '../../src/components/PatternThumbnail.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { fireLayout, resizeWindow } from '../support/interactions.js';
import { decodePixels } from '../support/skia.js';

/** Returns the pixels of a thumbnail in a square box, on a screen with one pixel per point. */
async function renderThumbnail({ rows, boxSize = 40, contentFit }) {
    await resizeWindow({ width: 820, height: 1180 });
    render(<PatternThumbnail pattern={parsePatternRows(rows)} contentFit={contentFit} />);
    await fireLayout({ width: boxSize, height: boxSize });
    const { source } = await waitFor(() => screen.UNSAFE_getByType(Image).props);
    return decodePixels(new Uint8Array(Buffer.from(source.uri.split(',')[1], 'base64')));
}

test.each([
    ['fits its box', { rows: ['12'] }, [40, 20]],
    ['covers its box with contentFit "cover"', { rows: ['12'], contentFit: 'cover' }, [80, 40]],
    ['has a whole number of pixels per bead', { rows: ['123'] }, [42, 14]],
    ['is at least one pixel high', { rows: ['1'.repeat(600)] }, [40, 1]],
    ['is at most 560 pixels wide', { rows: ['1'.repeat(56)], boxSize: 800 }, [560, 10]],
])('a thumbnail %s', async (_, options, expectedSize) => {
    const { width, height } = await renderThumbnail(options);

    expect([width, height]).toEqual(expectedSize);
});

test('a thumbnail is transparent around the pegs', async () => {
    const pixels = await renderThumbnail({ rows: ['.'] });

    expect(pixels.getRgba(2, 2)).toEqual([0, 0, 0, 0]);
});
