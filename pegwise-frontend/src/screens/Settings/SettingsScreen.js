import Info from 'lucide-react-native/icons/info';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Card from '../../components/Card.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScrollPane from '../../components/ScrollPane.js';
import SectionHeader from '../../components/SectionHeader.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useLocalization } from '../../contexts/LocalizationContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import ProjectDefaults from './ProjectDefaults.js';

// Each language is named in itself, so that a user can find it under either language.
const LANGUAGE_OPTIONS = [
    { value: 'en', label: 'English' },
    { value: 'zh-Hans', label: '简体中文' },
];

export default function SettingsScreen({ navigation }) {
    const { getText } = useLocalization();
    const { settings, updateSettings } = useSettings();

    return (
        <Screen title={getText('settings.title')} hasBackdrop>
            <ScrollPane>
                <SectionHeader title={getText('settings.language')} />
                <Card>
                    <SegmentedControl
                        label={getText('settings.language')}
                        options={LANGUAGE_OPTIONS}
                        value={settings.language}
                        onChange={(language) => updateSettings({ language })}
                    />
                </Card>
                <SectionHeader title={getText('settings.defaults')} />
                <ProjectDefaults />
                <SectionHeader title={getText('settings.general')} />
                <ListCard>
                    <SwitchRow
                        icon={Vibrate}
                        title={getText('settings.haptics')}
                        subtitle={getText('settings.hapticsHint')}
                        value={settings.isHapticsEnabled}
                        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
                    />
                    <ListRow
                        icon={ShoppingBag}
                        title={getText('store.title')}
                        subtitle={getText('settings.storeHint')}
                        onPress={() => navigation.navigate('Store')}
                    />
                    <ListRow
                        icon={Info}
                        title={getText('about.title')}
                        subtitle={getText('settings.aboutHint')}
                        onPress={() => navigation.navigate('About')}
                    />
                </ListCard>
            </ScrollPane>
        </Screen>
    );
}
