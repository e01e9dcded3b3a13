import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toast } from './Toast';
import { useOverlayStore } from './overlayStore';

/** Draws sheets, then dialogs, then the toast over `children`, and hides what they cover from screen readers. */
export function OverlayProvider({ children }: { readonly children: ReactNode }): ReactElement {
    const { dialogs, actionSheets, openSheetIds, toast } = useOverlayStore();
    const dialog = dialogs.at(0);
    return (
        <View style={styles.layer}>
            <View collapsable={false} aria-hidden={dialog !== undefined} style={styles.layer}>
                <BottomSheetModalProvider>
                    <View collapsable={false} aria-hidden={openSheetIds.length > 0} style={styles.layer}>
                        {children}
                    </View>
                    {actionSheets.map(({ id, element }) => (
                        <Fragment key={id}>{element}</Fragment>
                    ))}
                </BottomSheetModalProvider>
            </View>
            {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
            {toast && <Toast toast={toast} />}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1 },
});
