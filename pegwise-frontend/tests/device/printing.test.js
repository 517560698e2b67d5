import * as Print from 'expo-print';
import { printing } from '../../src/device/printing.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('printFile resolves when the user closes the iOS print dialog', async () => {
    Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printing.printFile('file:///chart.pdf')).resolves.toBeUndefined();
});

test('printFile rejects when the print job fails', async () => {
    Print.printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printing.printFile('file:///chart.pdf')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
