import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Banner, Button } from '../ui';

interface FormSubmitProps {
    readonly label: string;
    readonly isDestructive?: boolean;
    readonly submit: () => void;
    readonly isSubmitting: boolean;
    readonly formError: string | undefined;
}

/** A form's main button, under the failure that belongs to no field. */
export function FormSubmit({ label, isDestructive, submit, isSubmitting, formError }: FormSubmitProps): ReactElement {
    return (
        <View style={styles.container}>
            {formError !== undefined && <Banner tone="danger" message={formError} />}
            <Button
                label={label}
                variant={isDestructive ? 'danger' : 'primary'}
                isBusy={isSubmitting}
                onPress={submit}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.md, marginTop: spacing.sm },
});
