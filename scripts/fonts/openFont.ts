import { type Font, openSync } from 'fontkit';

export function openFont(modulePath: string): Font {
    const font = openSync(require.resolve(modulePath));
    if ('fonts' in font) {
        throw new Error(`Expected one font but found a collection at modulePath=${modulePath}`);
    }
    return font;
}
