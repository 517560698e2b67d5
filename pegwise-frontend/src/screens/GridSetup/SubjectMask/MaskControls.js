import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import Notice from '../../../components/Notice.js';
import OptionCard from '../../../components/OptionCard.js';
import OptionGrid from '../../../components/OptionGrid.js';
import Text from '../../../components/Text.js';
import { useLocalization } from '../../../contexts/LocalizationContext.js';
import { useWindowInsets } from '../../../contexts/OverlayContext.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { colors, sizes, spacing } from '../../../styles/tokens.js';

const MODE_OPTIONS = [
    { mode: 'keep', Icon: Brush, iconColor: colors.success },
    { mode: 'remove', Icon: Eraser, iconColor: colors.primary },
];

export default function MaskControls({ draft }) {
    const { getText } = useLocalization();
    const { isLandscape } = useLayout();
    const { right } = useWindowInsets();
    const { task } = draft;
    const sidePaneStyle = { width: sizes.minSidePaneWidth + right, marginRight: -right, paddingRight: right };

    return (
        <View style={[styles.controls, isLandscape && sidePaneStyle]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <OptionGrid label={getText('subjectMask.brush')} columnCount={MODE_OPTIONS.length}>
                    {MODE_OPTIONS.map(({ mode, Icon, iconColor }) => (
                        <OptionCard
                            key={mode}
                            label={getText(`subjectMask.modes.${mode}`)}
                            isSelected={mode === draft.mode}
                            onPress={() => draft.setMode(mode)}
                            style={styles.option}
                        >
                            <Icon size={sizes.icon} color={iconColor} />
                            <Text isBold>{getText(`subjectMask.modes.${mode}`)}</Text>
                        </OptionCard>
                    ))}
                </OptionGrid>
                {task.error ? (
                    <Notice
                        tone="error"
                        message={getText('subjectMask.error')}
                        actionLabel={getText('common.tryAgain')}
                        onAction={task.retryTask}
                    />
                ) : (
                    <Text variant="label" color="textSecondary" align="center">
                        {getText('subjectMask.instructions')}
                    </Text>
                )}
            </ScrollView>
            <Footer>
                <Button label={getText('common.done')} isLoading={draft.isSubmitting} onPress={draft.submitDraft} />
            </Footer>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { backgroundColor: colors.surface },
    content: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: sizes.maxFormWidth,
        gap: spacing.sm,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    option: { minHeight: sizes.buttonHeight, flexDirection: 'row', gap: spacing.sm },
});
