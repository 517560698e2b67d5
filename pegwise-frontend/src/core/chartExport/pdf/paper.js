const MM_PER_POINT = 25.4 / 72;
const MARGIN_MM = 12;
const FOOTER_HEIGHT_MM = 11;

// Whole points, because expo-print takes integers on Android.
const PAPER_POINTS = {
    a4: { widthPoints: 595, heightPoints: 842 },
    letter: { widthPoints: 612, heightPoints: 792 },
};

// The territories whose paper size is US Letter in Unicode CLDR's measurement data.
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const PAPER_SIZES = Object.keys(PAPER_POINTS);

export function getRegionPaperSize(regionCode) {
    return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns a page's size in points and mm, and `body`: its rectangle in mm within the margins and above the footer. */
export function getPaper(paperSize) {
    const { widthPoints, heightPoints } = PAPER_POINTS[paperSize];
    const [width, height] = [widthPoints * MM_PER_POINT, heightPoints * MM_PER_POINT];
    const body = {
        x: MARGIN_MM,
        y: MARGIN_MM,
        width: width - 2 * MARGIN_MM,
        height: height - 2 * MARGIN_MM - FOOTER_HEIGHT_MM,
    };
    return { widthPoints, heightPoints, width, height, body };
}
