import ErrorState from '../../components/ErrorState.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';

export default function ChartErrorState({ onRetry }) {
    const { getText } = useLocalization();
    return (
        <ErrorState
            title={getText('chartImport.errorTitle')}
            message={getText('chartImport.errorMessage')}
            onAction={onRetry}
        />
    );
}
