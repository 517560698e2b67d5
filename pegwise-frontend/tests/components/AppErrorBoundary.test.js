import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import AppErrorBoundary from '../../src/components/AppErrorBoundary.js';

test('the error screen leads back to the app', () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Content = jest.fn(() => {
        throw new Error('render failed');
    });
    render(
        <AppErrorBoundary>
            <Content />
        </AppErrorBoundary>,
    );
    Content.mockReturnValue(<Text>My projects</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Back to my projects' }));

    expect(screen.getByText('My projects')).toBeOnTheScreen();
});
