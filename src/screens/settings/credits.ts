export const LICENCE_URLS = {
    'SIL Open Font License 1.1': 'https://openfontlicense.org/open-font-license-official-text/',
    'Creative Commons Attribution 3.0': 'https://creativecommons.org/licenses/by/3.0/',
    'MIT License': 'https://opensource.org/license/mit',
    'Apache License 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
    'BSD 3-Clause License': 'https://opensource.org/license/bsd-3-clause',
    'Public domain': 'https://www.sqlite.org/copyright.html',
} as const;

export interface Credit {
    readonly name: string;
    readonly attribution: string;
    readonly licence: keyof typeof LICENCE_URLS;
}

export const ASSET_CREDITS: readonly Credit[] = [
    {
        name: 'Bravura',
        attribution: 'The music symbols. © 2019 Steinberg Media Technologies GmbH.',
        licence: 'SIL Open Font License 1.1',
    },
    {
        name: 'Source Serif 4',
        attribution: 'Titles and lyrics. © 2014 The Source Serif 4 Project Authors.',
        licence: 'SIL Open Font License 1.1',
    },
    {
        name: 'Roboto',
        attribution: 'Everything else you read. © 2011 The Roboto Project Authors.',
        licence: 'SIL Open Font License 1.1',
    },
    {
        name: 'Salamander Grand Piano V3',
        attribution: 'The piano, recorded by Alexander Holm. Shortened and reduced to one channel.',
        licence: 'Creative Commons Attribution 3.0',
    },
    { name: 'Ionicons', attribution: 'The icons. © Ionic.', licence: 'MIT License' },
];

export const LIBRARY_CREDITS: readonly Credit[] = [
    {
        name: 'React Native and Expo',
        attribution:
            'With React, React Navigation, Reanimated, Gesture Handler, Screens, SVG, Audio API, FlashList, Bottom Sheet and other community modules.',
        licence: 'MIT License',
    },
    {
        name: 'JavaScript libraries',
        attribution:
            'axios, date-fns, encoding-sniffer, @exodus/bytes, fast-xml-parser, fflate, ical-generator, pretty-bytes, React Hook Form, TanStack Query, uuid, Zod and Zustand.',
        licence: 'MIT License',
    },
    { name: 'Drizzle ORM', attribution: 'Reads and writes your library.', licence: 'Apache License 2.0' },
    {
        name: 'jsdiff',
        attribution: 'Matches measures between editions. © Kevin Decker.',
        licence: 'BSD 3-Clause License',
    },
    { name: 'SQLite', attribution: 'Stores and searches your library.', licence: 'Public domain' },
];
