import { createContext, use } from 'react';

const ServicesContext = createContext(null);

/** Provides the device and network services that the entry point created. */
export function ServicesProvider({ services, children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
    return use(ServicesContext);
}
