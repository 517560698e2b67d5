// The source of these constants and of the conversions that use them is
// CSS Color Module Level 4, "Sample code for color conversions".
export const D65_WHITE_X = 0.3127 / 0.329;
export const D65_WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;
export const LAB_EPSILON = 216 / 24389;
export const LAB_KAPPA = 24389 / 27;
