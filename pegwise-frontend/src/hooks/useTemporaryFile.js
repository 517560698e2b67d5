import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Deletes the file at `uri` when `uri` changes or the component unmounts. An undefined or null `uri` is ignored. */
export function useTemporaryFile(uri) {
    const { fileStore } = useServices();
    useEffect(() => (uri ? () => fileStore.deleteFile(uri) : undefined), [fileStore, uri]);
}
