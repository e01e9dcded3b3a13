import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { FlashListCell } from './FlashListCell';

jest.useFakeTimers();

function createList(titles) {
    return (
        <FlashList data={titles} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={FlashListCell} />
    );
}

test('ignores the layout event of an index that no longer exists', () => {
    render(createList(['Minuet', 'Gavotte']));
    const { onLayout } = screen.UNSAFE_getAllByType(FlashListCell)[1].findByType(View).props;
    screen.rerender(createList(['Minuet']));
    expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 320, height: 52 } } }))).not.toThrow();
});
