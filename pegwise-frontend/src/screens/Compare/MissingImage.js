import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import EmptyState from '../../components/EmptyState.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';

const ICONS = { original: ImageIcon, cartoon: Sparkles, cartoonSource: Sparkles, pattern: Pencil, finished: Camera };

export default function MissingImage({ missingKind }) {
    const { getText } = useLocalization();

    return (
        <EmptyState
            icon={ICONS[missingKind]}
            title={getText(`compare.missing.${missingKind}.title`)}
            message={getText(`compare.missing.${missingKind}.message`)}
        />
    );
}
