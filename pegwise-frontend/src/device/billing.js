function createUnavailableError() {
    return new Error('billing is unavailable: this build has no app store adapter');
}

/** The `Billing` of a build without an app store adapter. It offers no product and grants nothing. */
export const billing = {
    getProducts: () => Promise.resolve([]),
    purchase: () => Promise.reject(createUnavailableError()),
    restore: () => Promise.reject(createUnavailableError()),
};
