import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { showPromptDialog } from './dialogs';
import { useOverlayStore } from './overlayStore';

// The library's worklets need the Babel plugin, which Jest does not apply to it.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

let backHandlers: (() => boolean)[];

beforeEach(() => {
    backHandlers = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        backHandlers.push(handler);
        return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
    });
});

afterEach(() => jest.restoreAllMocks());

const pressAndroidBack = () => act(async () => backHandlers.at(-1)());
const pressButton = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderSheet(hasUnsavedChanges: boolean) {
    const onClose = jest.fn();
    render(
        <OverlayProvider>
            <Sheet title="Edit details" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
                {null}
            </Sheet>
        </OverlayProvider>,
    );
    return onClose;
}

test('Android’s back button closes a sheet', async () => {
    const onClose = renderSheet(false);
    await pressAndroidBack();
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s back button asks before it discards a sheet’s changes, and cancels only the question', async () => {
    const onClose = renderSheet(true);
    await pressAndroidBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();

    await pressAndroidBack();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet that is animating out offers no buttons to a screen reader', () => {
    render(
        <Sheet title="Sort" onClose={jest.fn()}>
            {null}
        </Sheet>,
    );
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
    // The library's mock has no exit animation, so the views stay mounted only if the component does.
    act(() => useOverlayStore.setState({ openSheetIds: [] }));
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a prompt keeps its text and shows the error when saving fails', async () => {
    render(<OverlayProvider>{null}</OverlayProvider>);
    const onSubmit = jest.fn().mockRejectedValueOnce(new Error('disk is full'));
    let result: Promise<string | null>;
    act(() => {
        result = showPromptDialog({
            title: 'New folder',
            label: 'Name',
            confirmLabel: 'Create',
            schema: z.string().trim(),
            onSubmit,
        });
    });
    fireEvent.changeText(screen.getByLabelText('Name'), ' Etudes ');
    await pressButton('Create');
    expect(screen.getByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();

    await pressButton('Create');
    expect(await result).toBe('Etudes');
});
