import { registerRootComponent } from 'expo';
import { deleteTemporaryFiles } from 'pegwise-frontend/src/device/deleteTemporaryFiles.js';
import { deviceServices } from 'pegwise-frontend/src/device/deviceServices.js';
import { createDevServices } from './createDevServices.js';
import DevApp from './DevApp.js';

export function startPhoneApp() {
    const services = createDevServices(deviceServices);
    deleteTemporaryFiles(services.fileStore);
    registerRootComponent(() => <DevApp services={services} />);
}
