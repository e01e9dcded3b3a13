import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

export function openFont(modulePath: string): Font {
    const font = create(readFileSync(require.resolve(modulePath)));
    if ('fonts' in font) {
        throw new Error(`Expected one font but found a collection at modulePath=${modulePath}`);
    }
    return font;
}
