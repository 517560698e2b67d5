const { PI, abs, atan2, cos, exp, sin, sqrt } = Math;
const DEGREE = PI / 180;
const FULL_TURN = 2 * PI;
const REFERENCE_CHROMA_POWER = 25 ** 7;

/** Returns sqrt(C^7 / (C^7 + 25^7)), the factor of CIEDE2000's G and R_C. It rises from 0 to 1 with `chroma`. */
export function getChromaFactor(chroma) {
    const chromaCubed = chroma * chroma * chroma;
    const chromaPower = chromaCubed * chromaCubed * chroma;
    return sqrt(chromaPower / (chromaPower + REFERENCE_CHROMA_POWER));
}

function getHueAngle(a, b) {
    const angle = atan2(b, a);
    return angle < 0 ? angle + FULL_TURN : angle;
}

/**
 * Returns the CIEDE2000 difference of two `[L, a, b]` colors, with kL = kC = kH = 1.
 * Source: Sharma, Wu and Dalal, "The CIEDE2000 Color-Difference Formula" (2005).
 */
export function getColorDifference(firstLab, secondLab) {
    const lightness1 = firstLab[0];
    const lightness2 = secondLab[0];
    const a1 = firstLab[1];
    const a2 = secondLab[1];
    const b1 = firstLab[2];
    const b2 = secondLab[2];

    const aScale = 1.5 - 0.5 * getChromaFactor((sqrt(a1 * a1 + b1 * b1) + sqrt(a2 * a2 + b2 * b2)) / 2);
    const scaledA1 = a1 * aScale;
    const scaledA2 = a2 * aScale;
    const chroma1 = sqrt(scaledA1 * scaledA1 + b1 * b1);
    const chroma2 = sqrt(scaledA2 * scaledA2 + b2 * b2);
    const meanChroma = (chroma1 + chroma2) / 2;

    // A gray has no hue, but it also makes hueTerm 0, so its angle has no effect.
    const hue1 = getHueAngle(scaledA1, b1);
    const hue2 = getHueAngle(scaledA2, b2);
    let hueDelta = hue2 - hue1;
    let meanHue = (hue1 + hue2) / 2;
    if (abs(hueDelta) > PI) {
        hueDelta += hueDelta > 0 ? -FULL_TURN : FULL_TURN;
        meanHue += meanHue < PI ? PI : -PI;
    }

    const hueWeight =
        1 -
        0.17 * cos(meanHue - 30 * DEGREE) +
        0.24 * cos(2 * meanHue) +
        0.32 * cos(3 * meanHue + 6 * DEGREE) -
        0.2 * cos(4 * meanHue - 63 * DEGREE);
    const lightnessOffset = (lightness1 + lightness2) / 2 - 50;
    const squaredOffset = lightnessOffset * lightnessOffset;
    const blueOffset = (meanHue / DEGREE - 275) / 25;
    const rotation = -2 * getChromaFactor(meanChroma) * sin(60 * DEGREE * exp(-blueOffset * blueOffset));

    const lightnessTerm = (lightness2 - lightness1) / (1 + (0.015 * squaredOffset) / sqrt(20 + squaredOffset));
    const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
    const hueTerm = (2 * sqrt(chroma1 * chroma2) * sin(hueDelta / 2)) / (1 + 0.015 * meanChroma * hueWeight);
    return sqrt(
        lightnessTerm * lightnessTerm + chromaTerm * chromaTerm + hueTerm * hueTerm + rotation * chromaTerm * hueTerm,
    );
}
