import {
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useId, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { IsInsideSheetContext } from './BaseTextInput';
import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { Text } from './Text';
import { confirmDiscardChanges } from './dialogs';
import { registerOpenSheet, useIsSheetOpen } from './overlayStore';
import { useHardwareBack } from './useHardwareBack';
import { useStableCallback } from './useStableCallback';

const ANIMATION_CONFIG = { duration: 220 };
/** Beyond the 10 pt at which a child's own drag activates on iOS, so that the colour picker keeps vertical drags. */
const ACTIVATION_OFFSETS_Y: [number, number] = [-12, 12];
/** A drag that passes these first stays with the child, such as a slider. */
const FAILURE_OFFSETS_X: [number, number] = [-8, 8];
/** The handle, a header with a subtitle, and a footer with one row of buttons. */
const LIST_CHROME_HEIGHT = 164;

interface SheetProps {
    readonly onClose: () => void;
    readonly title: string;
    readonly subtitle?: string;
    /** Makes the close button, the backdrop and Android's back button ask first, and turns off drag to close. */
    readonly hasUnsavedChanges?: boolean;
    /** `content` fits and scrolls its children. `list` is full height, for a child such as BottomSheetFlatList. */
    readonly layout?: 'content' | 'list';
    /** In the `list` layout, the height that the list needs. The sheet is no taller than that takes. */
    readonly listHeight?: number;
    /** After the children; pinned to the bottom in the `list` layout. */
    readonly footer?: ReactNode;
    readonly children: ReactNode;
}

/**
 * Opens on mount and animates out on unmount. Children render under OverlayProvider, so they do not see contexts that
 * the calling screen provides.
 */
export function Sheet({
    onClose,
    title,
    subtitle,
    hasUnsavedChanges = false,
    layout = 'content',
    listHeight,
    footer,
    children,
}: SheetProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const modalRef = useRef<BottomSheetModal>(null);
    const sheetId = useId();

    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current?.present();
        return registerOpenSheet(sheetId);
    }, [sheetId]);

    // The modal outlives this component while it animates out, and must not close a sheet opened in the meantime.
    const closeIfMounted = useStableCallback(() => {
        if (modalRef.current) {
            onClose();
        }
    });
    const requestClose = useStableCallback(async () => {
        if (!hasUnsavedChanges || (await confirmDiscardChanges())) {
            closeIfMounted();
        }
    });
    useHardwareBack(requestClose);
    const renderBackdrop = useCallback(
        (backdropProps: BottomSheetBackdropProps) => (
            <SheetBackdrop {...backdropProps} sheetId={sheetId} onPress={requestClose} />
        ),
        [sheetId, requestClose],
    );

    const isList = layout === 'list';
    // The library limits a snap point to the container's height.
    const listSnapPoint = listHeight === undefined ? '100%' : listHeight + LIST_CHROME_HEIGHT + insets.bottom;
    const snapPoints = useMemo(() => [listSnapPoint], [listSnapPoint]);
    const body = (
        <SheetBody
            sheetId={sheetId}
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[isList && styles.fill, { paddingBottom: insets.bottom + spacing.lg }]}
        >
            <View style={styles.header}>
                <View style={styles.fill}>
                    <Text variant="heading" role="heading" numberOfLines={2}>
                        {title}
                    </Text>
                    {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
                </View>
                <IconButton icon="close" label="Close" color="textSecondary" onPress={requestClose} />
            </View>
            <IsInsideSheetContext value>
                <View style={isList ? styles.fill : styles.content}>{children}</View>
                {footer && <View style={styles.footer}>{footer}</View>}
            </IsInsideSheetContext>
        </SheetBody>
    );

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            stackBehavior="push"
            enableDynamicSizing={!isList}
            snapPoints={isList ? snapPoints : undefined}
            enablePanDownToClose={!hasUnsavedChanges}
            activeOffsetY={ACTIVATION_OFFSETS_Y}
            failOffsetX={FAILURE_OFFSETS_X}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.xl}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={renderBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginHorizontal: Math.max(0, (width - sizes.sheetWidth) / 2) }}
            onDismiss={closeIfMounted}
        >
            {isList ? body : <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>}
        </BottomSheetModal>
    );
}

function SheetBody({ sheetId, ...viewProps }: ViewProps & { readonly sheetId: string }): ReactElement {
    const isOpen = useIsSheetOpen(sheetId);
    return <View role="dialog" aria-hidden={!isOpen} pointerEvents={isOpen ? 'auto' : 'none'} {...viewProps} />;
}

// The library's own background and handle announce themselves to screen readers as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
    return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    fill: { flex: 1 },
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
        boxShadow: shadows.floating,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.page,
        paddingRight: spacing.sm,
        paddingBottom: spacing.md,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.page },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
}));
