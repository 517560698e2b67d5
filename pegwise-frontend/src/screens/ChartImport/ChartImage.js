import { FilterMode, Image, MipmapMode, Rect } from '@shopify/react-native-skia';
import { colors } from '../../styles/tokens.js';

// Mipmaps keep thin grid lines from flickering when the chart is reduced.
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Draws `skiaImage` over white, one unit per pixel. */
export default function ChartImage({ skiaImage }) {
    const bounds = { x: 0, y: 0, width: skiaImage.width(), height: skiaImage.height() };

    return (
        <>
            <Rect rect={bounds} color={colors.surface} />
            <Image image={skiaImage} rect={bounds} fit="fill" sampling={SAMPLING} />
        </>
    );
}
