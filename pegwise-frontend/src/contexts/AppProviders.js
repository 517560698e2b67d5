import { DialogProvider } from './DialogContext.js';
import { InventoryProvider } from './InventoryContext.js';
import { OverlayProvider } from './OverlayContext.js';
import { ProjectsProvider } from './ProjectsContext.js';
import { SaveErrorProvider } from './SaveErrorContext.js';
import { ServicesProvider } from './ServicesContext.js';
import { SettingsProvider } from './SettingsContext.js';
import { SnackbarProvider } from './SnackbarContext.js';
import { WalletProvider } from './WalletContext.js';

/** Provides the app's shared state. Each provider may use those that enclose it. */
export default function AppProviders({ services, children }) {
    return (
        <ServicesProvider services={services}>
            <OverlayProvider>
                <SaveErrorProvider>
                    <SettingsProvider>
                        <SnackbarProvider>
                            <DialogProvider>
                                <InventoryProvider>
                                    <ProjectsProvider>
                                        <WalletProvider>{children}</WalletProvider>
                                    </ProjectsProvider>
                                </InventoryProvider>
                            </DialogProvider>
                        </SnackbarProvider>
                    </SettingsProvider>
                </SaveErrorProvider>
            </OverlayProvider>
        </ServicesProvider>
    );
}
