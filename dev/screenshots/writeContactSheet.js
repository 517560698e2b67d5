import sharp from 'sharp';

const GAP = 16;
const BACKGROUND_COLOR = '#8A8690';

// A screenshot goes to the right of a portrait one, and below a landscape one.
function getPositions(screenshots) {
    const position = { left: GAP, top: GAP };
    return screenshots.map(({ width, height }, screenshotIndex) => {
        const previous = screenshots[screenshotIndex - 1];
        if (previous && previous.width > previous.height) {
            position.top += previous.height + GAP;
        } else if (previous) {
            position.left += previous.width + GAP;
        }
        return { ...position, right: position.left + width, bottom: position.top + height };
    });
}

/** Writes one image of `screenshots` (`[{ bytes, width, height }]`) at one pixel per point. */
export async function writeContactSheet(screenshots, outputPath) {
    const sortedScreenshots = screenshots.toSorted((a, b) => (a.width > a.height) - (b.width > b.height));
    const positions = getPositions(sortedScreenshots);
    const layers = await Promise.all(
        sortedScreenshots.map(async ({ bytes, width }, screenshotIndex) => ({
            input: await sharp(bytes).resize(width).toBuffer(),
            ...positions[screenshotIndex],
        })),
    );
    const width = Math.max(...positions.map(({ right }) => right)) + GAP;
    const height = Math.max(...positions.map(({ bottom }) => bottom)) + GAP;
    await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
        .composite(layers)
        .toFile(outputPath);
}
