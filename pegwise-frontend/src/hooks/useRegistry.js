import { useCallback, useState } from 'react';

/** Returns `[items, registerItem]`. `registerItem(item)` appends `item`, and returns the function that removes it. */
export function useRegistry() {
    const [items, setItems] = useState([]);

    const registerItem = useCallback((item) => {
        setItems((previousItems) => [...previousItems, item]);
        return () => setItems((previousItems) => previousItems.filter((otherItem) => otherItem !== item));
    }, []);

    return [items, registerItem];
}
