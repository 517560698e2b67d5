import { ColorType, FilterMode, Group, Image, MipmapMode, Rect } from '@shopify/react-native-skia';
import { useSkiaImage } from '../../../hooks/useSkiaImage.js';
import { colors } from '../../../styles/tokens.js';
import { GRID_LENGTH } from './strokeGeometry.js';

const REMOVED_OPACITY = 0.3;
const CHECKER_ALPHA = 56;
const CHECKER_BOUNDS = { x: 0, y: 0, width: GRID_LENGTH, height: GRID_LENGTH };
const CHECKER_PIXELS = {
    ...CHECKER_BOUNDS,
    data: Uint8Array.from(
        { length: GRID_LENGTH ** 2 },
        (_, index) => CHECKER_ALPHA * (((index % GRID_LENGTH) + Math.floor(index / GRID_LENGTH)) % 2),
    ),
};
const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

/** Draws the subject of `image`, and its background faintly over a checkerboard. The caller clips to `bounds`. */
export default function MaskedPhoto({ image, subjectMask, bounds }) {
    const photoImage = useSkiaImage(image, ColorType.RGBA_8888);
    const maskImage = useSkiaImage(subjectMask, ColorType.Alpha_8);
    const checkerImage = useSkiaImage(CHECKER_PIXELS, ColorType.Alpha_8);

    return (
        <>
            <Rect rect={bounds} color={colors.surface} />
            <Image image={checkerImage} rect={CHECKER_BOUNDS} sampling={NEAREST_SAMPLING} />
            <Image image={photoImage} rect={bounds} fit="fill" opacity={REMOVED_OPACITY} />
            <Group layer>
                <Image image={maskImage} rect={bounds} fit="fill" />
                <Image image={photoImage} rect={bounds} fit="fill" blendMode="srcIn" />
            </Group>
        </>
    );
}
