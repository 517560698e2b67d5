import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppErrorBoundary from './src/components/AppErrorBoundary.js';
import OverlayHost from './src/components/OverlayHost.js';
import AppProviders from './src/contexts/AppProviders.js';
import { OpenProjectProvider } from './src/contexts/OpenProjectContext.js';
import AboutScreen from './src/screens/About/AboutScreen.js';
import AdjustImageScreen from './src/screens/AdjustImage/AdjustImageScreen.js';
import BuildScreen from './src/screens/Build/BuildScreen.js';
import BuildBoardScreen from './src/screens/BuildBoard/BuildBoardScreen.js';
import CameraScreen from './src/screens/Camera/CameraScreen.js';
import CartoonScreen from './src/screens/Cartoon/CartoonScreen.js';
import ChartImportScreen from './src/screens/ChartImport/ChartImportScreen.js';
import ColorsScreen from './src/screens/Colors/ColorsScreen.js';
import CompareScreen from './src/screens/Compare/CompareScreen.js';
import EditorScreen from './src/screens/Editor/EditorScreen.js';
import ExportScreen from './src/screens/Export/ExportScreen.js';
import GalleryScreen from './src/screens/Gallery/GalleryScreen.js';
import GridSetupScreen from './src/screens/GridSetup/GridSetupScreen.js';
import InventoryScreen from './src/screens/Inventory/InventoryScreen.js';
import NewSourceScreen from './src/screens/NewSource/NewSourceScreen.js';
import PointHistoryScreen from './src/screens/PointHistory/PointHistoryScreen.js';
import ProjectsScreen from './src/screens/Projects/ProjectsScreen.js';
import SettingsScreen from './src/screens/Settings/SettingsScreen.js';
import StoreScreen from './src/screens/Store/StoreScreen.js';

SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();

function renderProjectRoute({ route, children }) {
    return <OpenProjectProvider projectId={route.params?.projectId}>{children}</OpenProjectProvider>;
}

function getScreenOptions({ route }) {
    // iOS 26 starts the back swipe anywhere on the screen by default, which takes over sliders and canvas drags.
    return {
        headerShown: false,
        fullScreenGestureEnabled: false,
        animation: route.params?.isTabSwitch ? 'none' : 'default',
    };
}

function RootStack() {
    return (
        <Stack.Navigator initialRouteName="Projects" screenOptions={getScreenOptions}>
            <Stack.Group>
                <Stack.Screen name="Projects" component={ProjectsScreen} />
                <Stack.Screen name="NewSource" component={NewSourceScreen} />
                <Stack.Screen name="Camera" component={CameraScreen} />
                <Stack.Screen name="Gallery" component={GalleryScreen} />
                <Stack.Screen name="ChartImport" component={ChartImportScreen} />
                <Stack.Screen name="Inventory" component={InventoryScreen} />
                <Stack.Screen name="Store" component={StoreScreen} />
                <Stack.Screen name="PointHistory" component={PointHistoryScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Group>
            <Stack.Group screenLayout={renderProjectRoute}>
                <Stack.Screen name="AdjustImage" component={AdjustImageScreen} />
                <Stack.Screen name="GridSetup" component={GridSetupScreen} />
                <Stack.Screen name="Cartoon" component={CartoonScreen} />
                <Stack.Screen name="Colors" component={ColorsScreen} />
                <Stack.Screen name="Editor" component={EditorScreen} />
                <Stack.Screen name="Build" component={BuildScreen} />
                <Stack.Screen name="BuildBoard" component={BuildBoardScreen} />
                <Stack.Screen name="Compare" component={CompareScreen} />
                <Stack.Screen name="Export" component={ExportScreen} />
            </Stack.Group>
        </Stack.Navigator>
    );
}

/** `services` holds the device and network adapters, which the entry point creates. `navigationRef` is optional. */
export default function App({ services, navigationRef }) {
    const [areFontsLoaded, fontError] = useFonts({ DMSans_400Regular, DMSans_700Bold });

    if (!areFontsLoaded && !fontError) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style="light" />
                <AppErrorBoundary>
                    <AppProviders services={services}>
                        {/* This boundary leaves the providers mounted, so an error in a screen loses no unsaved work. */}
                        <AppErrorBoundary>
                            <ActionSheetProvider>
                                <NavigationContainer ref={navigationRef} onReady={() => SplashScreen.hide()}>
                                    <OverlayHost>
                                        <RootStack />
                                    </OverlayHost>
                                </NavigationContainer>
                            </ActionSheetProvider>
                        </AppErrorBoundary>
                    </AppProviders>
                </AppErrorBoundary>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
