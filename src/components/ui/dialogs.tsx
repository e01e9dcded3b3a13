import { Keyboard, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonVariant } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { PromptDialog, type PromptOptions } from './PromptDialog';
import { playHaptic } from './haptics';
import { presentOverlay } from './overlayStore';

interface DialogText {
    readonly title: string;
    readonly message?: string;
}

interface ConfirmOptions extends DialogText {
    readonly confirmLabel: string;
    readonly cancelLabel?: string;
    readonly isDestructive?: boolean;
}

export function showConfirmDialog(options: ConfirmOptions): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
    Keyboard.dismiss();
    return presentOverlay('dialogs', (close) => (
        <Dialog title={title} message={message} onCancel={() => close(false)}>
            <ButtonRow>
                <Button label={cancelLabel} variant="neutral" onPress={() => close(false)} />
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'primary'}
                    onPress={() => {
                        playHaptic('snap');
                        close(true);
                    }}
                />
            </ButtonRow>
        </Dialog>
    ));
}

interface ChoiceOptions<Value> extends DialogText {
    readonly choices: readonly { readonly value: Value; readonly label: string; readonly variant?: ButtonVariant }[];
}

/** Resolves with the chosen value, or null when cancelled. */
export function showChoiceDialog<const Value extends string>({
    title,
    message,
    choices,
}: ChoiceOptions<Value>): Promise<Value | null> {
    Keyboard.dismiss();
    return presentOverlay('dialogs', (close) => (
        <Dialog title={title} message={message} onCancel={() => close(null)}>
            <View style={{ gap: spacing.sm }}>
                {choices.map(({ value, label, variant = 'secondary' }) => (
                    <Button key={value} label={label} variant={variant} onPress={() => close(value)} />
                ))}
                <Button label="Cancel" variant="neutral" onPress={() => close(null)} />
            </View>
        </Dialog>
    ));
}

export function showMessageDialog({ title, message }: DialogText): Promise<void> {
    Keyboard.dismiss();
    return presentOverlay<void>('dialogs', (close) => (
        <Dialog title={title} message={message} onCancel={() => close()}>
            <Button label="OK" onPress={close} />
        </Dialog>
    ));
}

/** Resolves with the text as parsed by `options.schema`, or null when cancelled. */
export function showPromptDialog(options: PromptOptions): Promise<string | null> {
    return presentOverlay('dialogs', (close) => <PromptDialog {...options} onClose={close} />);
}

export function confirmDiscardChanges(): Promise<boolean> {
    return showConfirmDialog({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}
