import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppErrorBoundary } from './AppErrorBoundary';

test('shows the screens again after "Try again"', () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let isFailing = true;
    function Screens() {
        if (isFailing) {
            throw new Error('Render failed');
        }
        return <Text>Library</Text>;
    }
    render(
        <AppErrorBoundary>
            <Screens />
        </AppErrorBoundary>,
    );
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    isFailing = false;
    fireEvent.press(screen.getByLabelText('Try again'));

    expect(screen.getByText('Library')).toBeOnTheScreen();
});
