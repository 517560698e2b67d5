import { useLocalization } from '../contexts/LocalizationContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSettings } from '../contexts/SettingsContext.js';
import { createSampleProject } from '../core/gallery/createSampleProject.js';
import { getGalleryDesign } from '../utilities/galleryDesigns.js';

/** Returns `createSample(designId)`, which resolves to `{ project, imageBytes }` for the current settings. */
export function useSampleFactory() {
    const { getText } = useLocalization();
    const { assetLoader } = useServices();
    const { settings } = useSettings();

    return async function createSample(designId) {
        const design = getGalleryDesign(designId);
        return {
            project: createSampleProject({ design, name: getText(`gallery.designs.${designId}`), settings }),
            imageBytes: await assetLoader.readAssetBytes(design.image),
        };
    };
}
