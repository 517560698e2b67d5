import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createValueRepository } from '../../src/storage/createValueRepository.js';

const repository = createValueRepository({ key: 'count', version: 1, schema: z.int(), createDefaultValue: () => 10 });

test('loadValue returns the default value on a fresh install', async () => {
    expect(await repository.loadValue()).toBe(10);
});

test('loadValue returns the saved value', async () => {
    await repository.saveValue(3);

    expect(await repository.loadValue()).toBe(3);
});

test('invalid stored text survives the next save', async () => {
    await AsyncStorage.setItem('count', '{"version":1,"val');

    await repository.saveValue(await repository.loadValue());

    expect(await AsyncStorage.getItem('count.invalid')).toBe('{"version":1,"val');
});

test('invalid stored text is reported by the first load only', async () => {
    const onReset = jest.fn();
    await AsyncStorage.setItem('count', '{"version":1,"value":"ten"}');

    await repository.loadValue({ onReset });
    await repository.loadValue({ onReset });

    expect(onReset).toHaveBeenCalledTimes(1);
});
