import type { TextStyle } from 'react-native';

/** Each weight is its own family. Combining one with `fontWeight` makes Android fall back to the system font. */
export const fontFamilies = {
    regular: 'Roboto_400Regular',
    medium: 'Roboto_500Medium',
    bold: 'Roboto_700Bold',
    serif: 'SourceSerif4_400Regular',
    serifItalic: 'SourceSerif4_400Regular_Italic',
    serifSemiBold: 'SourceSerif4_600SemiBold',
} as const;

export const typography = {
    title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
    heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
    section: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
    bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
    secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
    display: { fontFamily: fontFamilies.serifSemiBold, fontSize: 24, lineHeight: 31 },
    scoreTitle: { fontFamily: fontFamilies.serifSemiBold, fontSize: 18, lineHeight: 24 },
    composer: { fontFamily: fontFamilies.serifItalic, fontSize: 14, lineHeight: 20 },
    lyric: { fontFamily: fontFamilies.serif, fontSize: 15, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far text follows the device's text size. Bars and the panels over a score leave room for the content. */
export const maxFontScales = { content: 2, panel: 1.4, bar: 1.2 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 20, card: 14, cardGap: 10 } as const;

export const radii = { control: 12, card: 14, group: 16, sheet: 22, pill: 999 } as const;

export const sizes = {
    touchTarget: 44,
    row: 52,
    control: 50,
    border: 1,
    dialogWidth: 400,
    sheetWidth: 560,
    /** Fills a phone's screen, and about two thirds of a tablet's. */
    maxSheetListHeight: 720,
    readableWidth: 680,
    listWidth: 1100,
    /** From this window width the tabs become a side rail and lists use two columns. */
    wideBreakpoint: 768,
    /** Below this window width, divided by the font scale, a row's control moves under its label. */
    stackedBreakpoint: 260,
    /** The same limit for a banner or card, whose control is short. */
    tightStackedBreakpoint: 235,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
    raised: '0 1px 3px rgba(20, 12, 40, 0.14)',
    floating: '0 6px 24px rgba(20, 12, 40, 0.2)',
} as const;
