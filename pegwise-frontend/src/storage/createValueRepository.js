import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Returns the repository of one AsyncStorage `key`, whose text is the JSON of `{ version, value }`. */
export function createValueRepository({ key, version, schema, createDefaultValue }) {
    const envelopeSchema = z.object({ version: z.literal(version), value: schema });

    return {
        /** Resolves to the default value when the stored text is missing or invalid. Calls `onReset` if it is invalid. */
        async loadValue({ onReset } = {}) {
            const storedText = await AsyncStorage.getItem(key);
            if (storedText === null) {
                return createDefaultValue();
            }
            try {
                return envelopeSchema.parse(JSON.parse(storedText)).value;
            } catch {
                // The app must still start. The invalid text moves to another key, where no save overwrites it.
                await AsyncStorage.setItem(`${key}.invalid`, storedText);
                await AsyncStorage.removeItem(key);
                onReset?.();
                return createDefaultValue();
            }
        },

        async saveValue(value) {
            await AsyncStorage.setItem(key, JSON.stringify(envelopeSchema.parse({ version, value })));
        },
    };
}
