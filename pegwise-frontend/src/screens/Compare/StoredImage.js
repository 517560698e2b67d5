import { useState } from 'react';
import ErrorState from '../../components/ErrorState.js';
import ZoomableImage from '../../components/ZoomableImage.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useDisabledBackSwipe } from '../../hooks/useDisabledBackSwipe.js';

export default function StoredImage({ uri, label }) {
    const { getText } = useLocalization();
    const [hasError, setHasError] = useState(false);
    useDisabledBackSwipe();

    if (hasError) {
        return (
            <ErrorState
                title={getText('compare.imageErrorTitle')}
                message={getText('compare.imageErrorMessage')}
                onAction={() => setHasError(false)}
            />
        );
    }
    return <ZoomableImage uri={uri} label={label} onError={() => setHasError(true)} />;
}
