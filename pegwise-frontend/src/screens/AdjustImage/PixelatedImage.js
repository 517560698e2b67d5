import { Canvas, FilterMode, Image, MipmapMode, useImage } from '@shopify/react-native-skia';

const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

/** Enlarges a small image with sharp pixels, which a native image view would blur. */
export default function PixelatedImage({ uri, size }) {
    const image = useImage(uri);

    return (
        <Canvas colorSpace="srgb" style={size}>
            <Image image={image} fit="fill" sampling={NEAREST_SAMPLING} x={0} y={0} {...size} />
        </Canvas>
    );
}
