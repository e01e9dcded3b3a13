import { act, render, screen, userEvent } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { SheetBackdrop } from './SheetBackdrop';
import { registerOpenSheet } from './overlayStore';

function renderBackdrop(sheetId: string) {
    const onPress = jest.fn();
    const closeSheet = registerOpenSheet(sheetId);
    render(<SheetBackdrop sheetId={sheetId} animatedIndex={makeMutable(0)} onPress={onPress} />);
    return { onPress, closeSheet };
}

const pressBackdrop = () => userEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

test('reports a press while its sheet is open', async () => {
    const { onPress } = renderBackdrop('open');
    await pressBackdrop();
    expect(onPress).toHaveBeenCalledTimes(1);
});

test('lets touches through while it fades after its sheet has closed', async () => {
    const { onPress, closeSheet } = renderBackdrop('closing');
    act(closeSheet);
    await pressBackdrop();
    expect(onPress).not.toHaveBeenCalled();
});
