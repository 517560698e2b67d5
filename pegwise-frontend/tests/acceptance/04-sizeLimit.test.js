import { screen } from '@testing-library/react-native';
import { enterText, openGridSetup, selectOption } from '../support/creationFlow.js';

test('a custom width of 601 shows an error and blocks Next', async () => {
    await openGridSetup();

    await selectOption('Custom');
    await enterText('Width', '601');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a width from 1 to 600.');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});
