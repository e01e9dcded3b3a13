import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface FlashListCellProps extends ViewProps {
    readonly ref?: Ref<View>;
    readonly index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the data has shrunk, such as on a
 * rotation or a search, and FlashList throws when its `index` is gone (github.com/Shopify/flash-list/issues/2291).
 */
export function FlashListCell({ index, onLayout, ...viewProps }: FlashListCellProps): ReactElement {
    const listContext = useFlashListContext();
    function handleLayout(event: LayoutChangeEvent): void {
        if (listContext?.getRef()?.getLayout(index)) {
            onLayout?.(event);
        }
    }
    return <View {...viewProps} onLayout={handleLayout} />;
}
