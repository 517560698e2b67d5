import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../contexts/LocalizationContext.js';
import { colors } from '../styles/tokens.js';
import ErrorState from './ErrorState.js';
import ScreenHeader from './ScreenHeader.js';

function ErrorFallback({ resetErrorBoundary }) {
    const { getText } = useLocalization();

    return (
        <View style={styles.screen}>
            <ScreenHeader title={getText('common.appName')} />
            <ErrorState
                title={getText('crash.title')}
                message={getText('crash.message')}
                actionLabel={getText('crash.action')}
                onAction={() => resetErrorBoundary()}
            />
        </View>
    );
}

/** Replaces `children` with an error screen when they throw. Its button mounts them again, on the Projects screen. */
export default function AppErrorBoundary({ children }) {
    return (
        <ErrorBoundary FallbackComponent={ErrorFallback} onError={() => SplashScreen.hide()}>
            {children}
        </ErrorBoundary>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
});
