export const colors = {
    primary: '#DC1262',
    primaryDark: '#A90D4B',
    // Raspberry text on a tinted background, where `primary` has a contrast under 4.5.
    primaryText: '#C80F58',
    primaryTint: '#FDE8F0',
    accent: '#94FEEC',
    accentSoft: '#CDFCF4',
    accentTint: '#E2FFFA',
    success: '#0A7A6B',
    // Green text on a tinted background, where `success` has a contrast under 4.5.
    successText: '#097566',
    warning: '#9A4B00',
    warningTint: '#FFF0D9',
    error: '#B3261E',
    errorTint: '#FCEAE8',
    pointBalanceBackground: '#FFD23F',
    textPrimary: '#342E37',
    textSecondary: '#6E6873',
    textInverse: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceInverse: '#342E37',
    background: '#F5F5F5',
    canvasBackground: '#ECEBEE',
    border: '#E4E2E6',
    borderStrong: '#C4C0C8',
    switchTrack: '#8E8893',
    scrim: 'rgba(52, 46, 55, 0.6)',
};

export const fontFamilies = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const fontSizes = { display: 25, title: 20, body: 16, label: 14, caption: 12 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { card: 20, button: 14, input: 10, pill: 999 };

export const sizes = {
    touchTarget: 44,
    buttonHeight: 52,
    icon: 22,
    smallIcon: 18,
    stripeHeight: 6,
    maxFormWidth: 640,
    minSidePaneWidth: 300,
    maxSidePaneWidth: 420,
    twoPaneBreakpoint: 768,
    compactHeightBreakpoint: 500,
    narrowWidthBreakpoint: 360,
};

export const shadows = {
    card: '0px 2px 10px rgba(52, 46, 55, 0.06)',
    control: '0px 1px 3px rgba(52, 46, 55, 0.16)',
    floating: '0px 6px 18px rgba(52, 46, 55, 0.18)',
};

export const opacities = { pressed: 0.65, disabled: 0.4 };

export const MAX_FONT_SCALE = 1.5;
export const ANIMATION_DURATION_MS = 200;
