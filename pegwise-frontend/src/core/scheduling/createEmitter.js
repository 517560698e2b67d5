/** Returns a set of listeners for one event. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
    const listeners = new Set();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },

        emitEvent(event) {
            listeners.forEach((listener) => listener(event));
        },
    };
}
