export { showActionSheet, type SheetAction } from './actionSheet';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { Chip } from './Chip';
export { ChoiceIndicator, ChoiceRow } from './ChoiceRow';
export {
    confirmDiscardChanges,
    showChoiceDialog,
    showConfirmDialog,
    showMessageDialog,
    showPromptDialog,
} from './dialogs';
export { FieldError } from './FieldError';
export { FormTextField } from './FormTextField';
export { playHaptic } from './haptics';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { OverlayProvider } from './OverlayProvider';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { RowGroup } from './RowGroup';
export { Screen, ScreenTitle, type ScreenProps } from './Screen';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { EmptyState, ErrorState, LoadingState } from './StateViews';
export { Stepper } from './Stepper';
export { SwitchIndicator, SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { showErrorToast, showToast, showUndoToast } from './Toast';
export type { Tone } from './tones';
export { Touchable } from './Touchable';
export { useDiscardGuard } from './useDiscardGuard';
export { useHardwareBack } from './useHardwareBack';
export { useIsWideLayout } from './useIsWideLayout';
export { useStableCallback } from './useStableCallback';
export { useToastClearance } from './useToastClearance';
