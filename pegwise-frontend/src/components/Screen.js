import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOwner } from '../hooks/useKeyboardOwner.js';
import { colors } from '../styles/tokens.js';
import AppliedInsets from './AppliedInsets.js';
import DiagonalBackdrop from './DiagonalBackdrop.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The frame of every screen: the header, the top and side insets, and room for the keyboard. The bottom inset is left
 * to `children` (`ScrollPane` and `Footer` apply it), so that a list scrolls under the home indicator.
 */
export default function Screen({
    title,
    subtitle,
    titleContent,
    headerActions,
    hasBackdrop = false,
    isHeaderHidden = false,
    onBack,
    children,
}) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const keyboardOwner = useKeyboardOwner();
    const bodyPadding = {
        paddingTop: isHeaderHidden ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        <KeyboardAvoidingView behavior="padding" enabled={keyboardOwner !== 'overlay'} style={styles.screen}>
            {!isHeaderHidden && (
                <ScreenHeader
                    title={title}
                    subtitle={subtitle}
                    titleContent={titleContent}
                    actions={headerActions}
                    onBack={onBack ?? (() => navigation.goBack())}
                />
            )}
            <View style={[styles.body, bodyPadding]}>
                {hasBackdrop && <DiagonalBackdrop />}
                <AppliedInsets isBottomApplied={keyboardOwner === 'screen'}>{children}</AppliedInsets>
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
});
