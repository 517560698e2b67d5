const DEGREE = Math.PI / 180;

export function getChroma(lab) {
    return Math.sqrt(lab[1] * lab[1] + lab[2] * lab[2]);
}

/** Returns the hue of a Lab color in degrees, from 0 to 360: about 40 for red, 100 for yellow and 135 for green. */
export function getHue(lab) {
    const hue = Math.atan2(lab[2], lab[1]) / DEGREE;
    return hue < 0 ? hue + 360 : hue;
}

export function convertPolarToLab(lightness, chroma, hue) {
    return [lightness, chroma * Math.cos(hue * DEGREE), chroma * Math.sin(hue * DEGREE)];
}
