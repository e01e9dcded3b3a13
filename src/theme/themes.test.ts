import fc from 'fast-check';
import { computeContrastRatio } from './contrast';
import { INK_COLORS, resolveInkColor } from './inkColors';
import { themes, type ColorRole } from './themes';

const TEXT_ON_BACKGROUNDS: [ColorRole, ColorRole[]][] = [
    ['text', ['background', 'surface', 'inputBackground', 'scoreBackground', 'searchMatch']],
    ['textSecondary', ['background', 'surface', 'inputBackground', 'scoreBackground']],
    ['primary', ['background', 'surface', 'surfaceRaised', 'primaryContainer', 'scoreBackground']],
    ['onPrimary', ['primary']],
    ['danger', ['background', 'surface', 'dangerContainer']],
    ['onDanger', ['danger']],
    ['warning', ['surface', 'warningContainer']],
    ['success', ['surface', 'successContainer']],
    ['accent', ['accentContainer']],
    ['playbackHighlight', ['scoreBackground']],
    ['onInverseSurface', ['inverseSurface']],
    ['inversePrimary', ['inverseSurface']],
];

test('computes the WCAG contrast ratio', () => {
    expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $name theme', (theme) => {
    const { colors } = theme;

    test('gives text a contrast of 4.5 on each of its backgrounds', () => {
        const failingPairs = TEXT_ON_BACKGROUNDS.flatMap(([text, backgrounds]) =>
            backgrounds
                .filter((background) => computeContrastRatio(colors[text], colors[background]) < 4.5)
                .map((background) => `${text} on ${background}`),
        );
        expect(failingPairs).toEqual([]);
    });

    test('draws any ink colour legibly on the score', () => {
        const hexColor = fc
            .integer({ min: 0, max: 0xffffff })
            .map((value) => `#${value.toString(16).padStart(6, '0')}`);
        fc.assert(
            fc.property(
                hexColor,
                (color) => computeContrastRatio(resolveInkColor(color, theme), colors.scoreBackground) >= 4.5,
            ),
            { seed: 1 },
        );
    });

    test('keeps the preset inks distinct', () => {
        expect(new Set(INK_COLORS.map(({ color }) => resolveInkColor(color, theme))).size).toBe(INK_COLORS.length);
    });

    test('draws an ink colour that it cannot parse like the notation', () => {
        expect(resolveInkColor('url(#red)', theme)).toBe(colors.notation);
    });
});
