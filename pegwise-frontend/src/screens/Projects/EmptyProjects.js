import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import DesignIllustration from '../../components/DesignIllustration.js';
import ScrollPane from '../../components/ScrollPane.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { clampNumber } from '../../core/math/clampNumber.js';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../styles/tokens.js';
import ProjectsHeading from './ProjectsHeading.js';
import SamplesRow from './SamplesRow.js';

const ILLUSTRATION_HEIGHT_FRACTION = 0.3;
const MIN_ILLUSTRATION_SIZE = 168;
const MAX_ILLUSTRATION_SIZE = 340;

export default function EmptyProjects({ onCreate }) {
    const { getText } = useLocalization();
    const { height, isLandscape, isNarrow } = useLayout();
    const illustrationSize = clampNumber(
        Math.round(height * ILLUSTRATION_HEIGHT_FRACTION),
        MIN_ILLUSTRATION_SIZE,
        MAX_ILLUSTRATION_SIZE,
    );

    return (
        <ScrollPane maxWidth="100%">
            <ProjectsHeading projectCount={0} />
            <View style={[styles.introduction, isLandscape && styles.landscapeIntroduction]}>
                <DesignIllustration designId="strawberry" size={illustrationSize} tiltDegrees={-4} />
                <View style={styles.texts}>
                    <Text role="heading" variant={isNarrow ? 'title' : 'display'} align="center">
                        {getText('projects.empty.title')}
                    </Text>
                    <Text color="textSecondary" align="center">
                        {getText('projects.empty.message')}
                    </Text>
                    <Button
                        label={getText('projects.empty.action')}
                        icon={Plus}
                        onPress={onCreate}
                        style={styles.button}
                    />
                </View>
            </View>
            <SamplesRow />
        </ScrollPane>
    );
}

const styles = StyleSheet.create({
    introduction: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
        paddingTop: spacing.sm,
    },
    landscapeIntroduction: { flexDirection: 'row', gap: 2 * spacing.xl },
    texts: { flexShrink: 1, maxWidth: 330, alignItems: 'center', gap: spacing.sm },
    button: { maxWidth: '100%', marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
