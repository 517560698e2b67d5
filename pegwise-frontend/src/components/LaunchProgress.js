import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { useDelayedAppearance } from '../hooks/useDelayedAppearance.js';
import { colors } from '../styles/tokens.js';
import LoadingState from './LoadingState.js';
import ScreenHeader from './ScreenHeader.js';

/** Replaces the splash screen when loading the projects is slow, as it is when their index must be rebuilt. */
export default function LaunchProgress({ progress }) {
    const { getText } = useLocalization();
    const isVisible = useDelayedAppearance();

    return (
        isVisible && (
            <View style={styles.screen} onLayout={() => SplashScreen.hide()}>
                <ScreenHeader title={getText('common.appName')} />
                <LoadingState message={getText('launch.loadingProjects')} progress={progress} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
});
