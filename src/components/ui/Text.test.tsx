import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MaxFontScaleContext, maxFontScales, ThemeProvider } from '../../theme';
import { Text } from './Text';

function renderTextProps(fontScale, element) {
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));
    render(<ThemeProvider preference="light">{element}</ThemeProvider>);
    return screen.getByText('Minuet').props;
}

test.each([
    [0.7, 2],
    [1, 2],
    [1.3, 3],
    [2, 4],
    [3, 4],
])('at font scale %d allows %d lines for a limit of two', (fontScale, expectedLineCount) => {
    expect(renderTextProps(fontScale, <Text numberOfLines={2}>Minuet</Text>).numberOfLines).toBe(expectedLineCount);
});

test('keeps a single line inside a bar', () => {
    const textInBar = (
        <MaxFontScaleContext value={maxFontScales.bar}>
            <Text numberOfLines={1}>Minuet</Text>
        </MaxFontScaleContext>
    );
    expect(renderTextProps(2, textInBar)).toMatchObject({ numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.bar });
});

test('limits the scale of a title more than that of body text', () => {
    expect(renderTextProps(2, <Text>Minuet</Text>).maxFontSizeMultiplier).toBe(2);
    expect(renderTextProps(2, <Text variant="title">Minuet</Text>).maxFontSizeMultiplier).toBeCloseTo(1.1);
});
