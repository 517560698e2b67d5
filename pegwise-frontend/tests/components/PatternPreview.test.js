import { render, screen } from '@testing-library/react-native';
import PatternPreview from '../../src/components/PatternPreview.js';
import { parsePatternRows } from '../support/createTestProject.js';
import { fireLayout } from '../support/interactions.js';
import { renderPixels } from '../support/skia.js';

test('PatternPreview centers the whole pattern in its box', async () => {
    const size = { width: 40, height: 10 };
    render(<PatternPreview pattern={parsePatternRows(['14'])} view="chart" />);

    await fireLayout(size);

    const { picture } = screen.UNSAFE_getByType('skPicture').props;
    const pixels = renderPixels(size, (canvas) => canvas.drawPicture(picture));
    expect([9, 10, 29, 30].map((x) => pixels.getHex(x, 5))).toEqual(['#FFFFFF', '#F77C31', '#0F54C0', '#FFFFFF']);
});
