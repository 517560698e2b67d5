import { StyleSheet, View } from 'react-native';
import PreviewLayout from '../../components/PreviewLayout.js';
import { colors } from '../../styles/tokens.js';
import { usePreviewPlacement } from './usePreviewPlacement.js';

/** A `PreviewLayout` that keeps `preview` in view on a tall phone, so that every control shows its effect. */
export default function GridFormLayout({ preview, ...layoutProps }) {
    const isPinned = usePreviewPlacement() === 'pinned';

    return (
        <>
            {isPinned && <View style={styles.pinnedPreview}>{preview}</View>}
            <PreviewLayout preview={!isPinned && preview} {...layoutProps} />
        </>
    );
}

const styles = StyleSheet.create({
    pinnedPreview: { height: '42%', borderBottomWidth: 1, borderColor: colors.border },
});
