import { createNavigationContainerRef } from '@react-navigation/native';
import App from 'pegwise-frontend/App.js';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { clearStorage, seedStorage } from '../fakes/seedStorage.js';
import { createBrowserServices } from './createBrowserServices.js';

/**
 * The root under browser automation. It shows nothing until `globalThis.preview.launchApp(seed)` is called, which
 * replaces the stored data when there is a `seed`. `preview.services` and `preview.navigationRef` then follow.
 */
export default function AutomatedApp({ fileStore }) {
    const [appProps, setAppProps] = useState(null);

    useEffect(() => {
        async function launchApp(seed) {
            flushSync(() => setAppProps(null));
            if (seed) {
                await clearStorage(fileStore);
                await seedStorage(fileStore, seed);
            }
            // The copy of `fileStore` discards the methods that the previous scenario replaced.
            const services = createBrowserServices({ ...fileStore });
            const navigationRef = createNavigationContainerRef();
            globalThis.preview = { launchApp, services, navigationRef };
            setAppProps({ services, navigationRef });
        }
        globalThis.preview = { launchApp };
    }, [fileStore]);

    return appProps && <App {...appProps} />;
}
