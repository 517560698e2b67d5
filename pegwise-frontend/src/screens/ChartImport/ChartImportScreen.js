import { useState } from 'react';
import { useImageAcquisition } from '../../hooks/useImageAcquisition.js';
import { useTemporaryFile } from '../../hooks/useTemporaryFile.js';
import ChartSteps from './ChartSteps.js';
import SourceStep from './SourceStep.js';

export default function ChartImportScreen() {
    const [imageFile, setImageFile] = useState(null);
    const acquisition = useImageAcquisition(setImageFile);
    useTemporaryFile(imageFile?.uri);

    if (!imageFile) {
        return <SourceStep acquisition={acquisition} />;
    }
    return <ChartSteps imageFile={imageFile} onBack={() => setImageFile(null)} />;
}
