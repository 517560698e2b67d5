import { createCartoonService } from 'pegwise-frontend/src/api/createCartoonService.js';
import { createFakeBilling } from './fakes/createFakeBilling.js';
import { createFakeCartoonService } from './fakes/createFakeCartoonService.js';
import { renderFakeCartoon } from './fakes/renderFakeCartoon.js';

const BILLING_DELAY_MS = 400;

/** Adds the fake store to `deviceServices`, and the fake cartoon service unless a backend address is set. */
export function createDevServices(deviceServices, { createFilePart } = {}) {
    const baseUrl = process.env.EXPO_PUBLIC_CARTOON_API_URL;
    return {
        ...deviceServices,
        billing: createFakeBilling({ delayMs: BILLING_DELAY_MS }),
        cartoonService: baseUrl
            ? createCartoonService({ baseUrl, createFilePart })
            : createFakeCartoonService({ createResult: (uri) => renderFakeCartoon(deviceServices.imageDecoder, uri) }),
    };
}
