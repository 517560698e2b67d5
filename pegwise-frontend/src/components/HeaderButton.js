import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../styles/tokens.js';
import IconButton from './IconButton.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** An action on the header: `icon` when there is one, or else `label` as text. */
export default function HeaderButton({ icon, label, ...touchableProps }) {
    if (icon) {
        return <IconButton icon={icon} label={label} color="textInverse" {...touchableProps} />;
    }
    return (
        <Touchable style={styles.textButton} {...touchableProps}>
            <Text isBold color="textInverse">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    textButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
