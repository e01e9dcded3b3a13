import { showActionSheet } from '../../../components/ui';
import type { ScoreSortOrder } from '../../../storage/library/scoreLists';
import { definePreference } from '../../../storage/preferences';

export const SORT_ORDER = definePreference<ScoreSortOrder>('library.sortOrder', 'lastOpened');

export const SORT_ORDER_LABELS: Record<ScoreSortOrder, string> = {
    lastOpened: 'Last opened',
    title: 'Title',
    composer: 'Composer',
};

export function showSortMenu(currentOrder: ScoreSortOrder, onChange: (sortOrder: ScoreSortOrder) => void): void {
    const sortOrders = Object.keys(SORT_ORDER_LABELS) as ScoreSortOrder[];
    void showActionSheet({
        title: 'Sort scores by',
        actions: sortOrders.map((sortOrder) => ({
            label: SORT_ORDER_LABELS[sortOrder],
            isSelected: sortOrder === currentOrder,
            onPress: () => onChange(sortOrder),
        })),
    });
}
