import { registerRootComponent } from 'expo';
import App from './App.js';
import { createCartoonService } from './src/api/createCartoonService.js';
import { billing } from './src/device/billing.js';
import { deleteTemporaryFiles } from './src/device/deleteTemporaryFiles.js';
import { deviceServices } from './src/device/deviceServices.js';

const baseUrl = process.env.EXPO_PUBLIC_CARTOON_API_URL;
const services = { ...deviceServices, billing, cartoonService: baseUrl ? createCartoonService({ baseUrl }) : null };

function Root() {
    return <App services={services} />;
}

deleteTemporaryFiles(services.fileStore);
registerRootComponent(Root);
