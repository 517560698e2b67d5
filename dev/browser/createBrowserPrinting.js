// Under Metro, the ES module build of pdf-lib throws as it loads tslib 1.x.
import { PDFDocument } from 'pdf-lib/cjs/index.js';
import { createTemporaryUri } from 'pegwise-frontend/src/utilities/createTemporaryUri.js';

const PIXELS_PER_POINT = 3;
const CSS_PIXELS_PER_POINT = 96 / 72;
const JPEG_QUALITY = 0.92;

async function rasterizePage(pageElement, { width, height }) {
    const serializer = new XMLSerializer();
    const markup = [...pageElement.ownerDocument.querySelectorAll('head style'), pageElement]
        .map((element) => serializer.serializeToString(element))
        .join('');
    const size = `width="${width * CSS_PIXELS_PER_POINT}" height="${height * CSS_PIXELS_PER_POINT}"`;
    const svg =
        `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="white"/><foreignObject ${size}>` +
        `<body xmlns="http://www.w3.org/1999/xhtml">${markup}</body></foreignObject></svg>`;
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();

    const canvas = new OffscreenCanvas(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT);
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return blob.arrayBuffer();
}

/** A page cannot print HTML to a file, so each child of `<body>` becomes a raster page. The phone's PDF is vector. */
export function createBrowserPrinting(fileStore) {
    return {
        async printToFile({ html, width, height }) {
            const pdf = await PDFDocument.create();
            for (const pageElement of new DOMParser().parseFromString(html, 'text/html').body.children) {
                const image = await pdf.embedJpg(await rasterizePage(pageElement, { width, height }));
                pdf.addPage([width, height]).drawImage(image, { width, height });
            }
            const uri = createTemporaryUri(fileStore, 'pdf');
            fileStore.writeBytes(uri, await pdf.save());
            return uri;
        },

        async printFile(uri) {
            const blob = new Blob([await fileStore.readBytes(uri)], { type: 'application/pdf' });
            window.open(URL.createObjectURL(blob));
        },
    };
}
