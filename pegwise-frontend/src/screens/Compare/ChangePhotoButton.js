import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import Button from '../../components/Button.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useMenu } from '../../hooks/useMenu.js';

export default function ChangePhotoButton({ finishedPhoto, ...buttonProps }) {
    const { getText } = useLocalization();
    const { showMenu } = useMenu();
    const anchorRef = useRef(null);
    const items = [
        { label: getText('compare.retakePhoto'), icon: Camera, onSelect: finishedPhoto.takePhoto },
        { label: getText('compare.choosePhoto'), icon: ImageIcon, onSelect: finishedPhoto.choosePhoto },
        { label: getText('common.remove'), icon: Trash, isDestructive: true, onSelect: finishedPhoto.removePhoto },
    ];

    return (
        <Button
            {...buttonProps}
            ref={anchorRef}
            label={getText('compare.change')}
            icon={Pencil}
            variant="surface"
            onPress={() => showMenu({ title: getText('compare.imageLabels.finished'), items, anchorRef })}
        />
    );
}
