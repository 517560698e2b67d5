import { Image } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import appIcon from '../../../assets/icons/icon.png';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import SectionHeader from '../../components/SectionHeader.js';
import Text from '../../components/Text.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { radii, spacing } from '../../styles/tokens.js';
import CreditList from './CreditList.js';
import { PALETTE_CREDITS, TYPEFACE_CREDITS } from './credits.js';

const APP_ICON_SIZE = 80;
const PRIVACY_TOPIC_ICONS = { collection: ShieldCheck, device: Smartphone, cloud: CloudUpload };

export default function AboutScreen() {
    const { getText } = useLocalization();

    return (
        <Screen title={getText('about.title')} hasBackdrop>
            <ScrollPane>
                <View style={styles.identity}>
                    <Image source={appIcon} style={styles.appIcon} />
                    <Text variant="display">{getText('common.appName')}</Text>
                    <Text color="textSecondary">{getText('about.tagline')}</Text>
                    <Text variant="label" color="textSecondary">
                        {getText('about.version', { version: appConfig.expo.version })}
                    </Text>
                </View>

                <SectionHeader title={getText('about.privacy')} />
                <ListCard>
                    {Object.entries(PRIVACY_TOPIC_ICONS).map(([topic, icon]) => (
                        <ListRow
                            key={topic}
                            icon={icon}
                            title={getText(`about.${topic}.title`)}
                            subtitle={getText(`about.${topic}.message`)}
                        />
                    ))}
                </ListCard>

                <SectionHeader title={getText('about.palettes')} />
                <Text variant="label" color="textSecondary">
                    {getText('about.paletteNote')}
                </Text>
                <CreditList credits={PALETTE_CREDITS} />
                <Text variant="label" color="textSecondary">
                    {getText('about.trademarkNote')}
                </Text>

                <SectionHeader title={getText('about.typeface')} />
                <CreditList credits={TYPEFACE_CREDITS} />
            </ScrollPane>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', paddingVertical: spacing.sm },
    appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, marginBottom: spacing.sm, borderRadius: radii.card },
});
