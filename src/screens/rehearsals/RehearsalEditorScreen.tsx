import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { Banner, Button, FormTextField, Screen, showErrorToast, showToast, useDiscardGuard } from '../../components/ui';
import { useRehearsal } from '../../hooks/ensemble/useRehearsals';
import { useAccount } from '../../hooks/useAccount';
import { canMoveRehearsal } from '../../services/permissions';
import {
    clearUnreadableLinks,
    convertToValues,
    createRehearsals,
    updateRehearsal,
} from '../../services/rehearsals/rehearsalEdits';
import { suggestRehearsalValues, type Rehearsal } from '../../services/rehearsals/rehearsalQueries';
import { rehearsalSchema, type RehearsalValues } from '../../services/rehearsals/rehearsalSchema';
import { LinkFields } from './LinkFields';
import { PassagesField } from './PassagesField';
import { ScheduleFields } from './ScheduleFields';
import { chooseSeriesScope, confirmWorkspaceAccess } from './rehearsalDialogs';
import type { RehearsalsStackParamList } from './routes';

export function RehearsalEditorScreen({
    navigation,
    route,
}: NativeStackScreenProps<RehearsalsStackParamList, 'RehearsalEditor'>): ReactElement {
    const rehearsalId = route.params?.rehearsalId ?? null;
    const query = useRehearsal(rehearsalId);
    // Once open, the form outlives the rehearsal, so that a deletion on another device loses no typed text.
    const [hasLoaded, setHasLoaded] = useState(false);
    if (query.data && !hasLoaded) {
        setHasLoaded(true);
    }
    if (rehearsalId !== null && !hasLoaded) {
        return <UnavailableScreen query={query} noun="rehearsal" onBack={navigation.popToTop} />;
    }
    const isGone = hasLoaded && !query.data;
    return (
        <RehearsalForm
            rehearsal={query.data ?? null}
            isGone={isGone}
            onClose={isGone ? navigation.popToTop : navigation.goBack}
        />
    );
}

interface RehearsalFormProps {
    /** Null when saving creates a rehearsal. */
    readonly rehearsal: Rehearsal | null;
    /** True when the edited rehearsal was deleted, or became unreadable, after the form opened. */
    readonly isGone: boolean;
    readonly onClose: () => void;
}

function RehearsalForm({ rehearsal, isGone, onClose }: RehearsalFormProps): ReactElement {
    const account = useAccount();
    const [initialValues] = useState(() =>
        rehearsal ? convertToValues(rehearsal) : suggestRehearsalValues(account, new Date()),
    );
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(rehearsalSchema),
        defaultValues: initialValues,
    });
    const allowRemoval = useDiscardGuard(formState.isDirty);

    async function saveRehearsal(values: RehearsalValues): Promise<void> {
        const scope =
            rehearsal && formState.isDirty ? await chooseSeriesScope(account, rehearsal, 'Save changes') : 'single';
        if (scope === null || !(await confirmWorkspaceAccess(account, values))) {
            return;
        }
        if (rehearsal) {
            updateRehearsal(account, rehearsal.id, { initialValues, values, scope });
        } else {
            showToast(`Planned ${formatCount(createRehearsals(account, values).length, 'rehearsal')}`);
        }
        allowRemoval();
        onClose();
    }

    // The end date has no text input that the form could focus, and may be scrolled out of view.
    const submitForm = handleSubmit(
        (values) => runReportingErrors(() => saveRehearsal(isGone ? clearUnreadableLinks(account, values) : values)),
        (errors) => errors.repeatUntil?.message && showErrorToast(errors.repeatUntil.message),
    );

    return (
        <Screen
            barTitle={rehearsal ? 'Edit rehearsal' : 'Plan a rehearsal'}
            backIcon="close"
            backLabel="Cancel"
            onBack={onClose}
            actions={
                <Button
                    isPill
                    label={isGone ? 'Save as new' : 'Save'}
                    isBusy={formState.isSubmitting}
                    onPress={submitForm}
                />
            }
        >
            {isGone && (
                <Banner message="This rehearsal was deleted, or you no longer have access to it. You can save what is here as a new one." />
            )}
            <LinkFields
                control={control}
                canChangeWorkspace={rehearsal === null || canMoveRehearsal(rehearsal, account.userId)}
            />
            <ScheduleFields control={control} canRepeat={rehearsal === null} />
            <FormTextField control={control} name="location" label="Location" placeholder="Hall, room or address" />
            <Controller
                control={control}
                name="items"
                render={({ field }) => <PassagesField items={field.value} onChange={field.onChange} />}
            />
            <FormTextField
                control={control}
                name="notes"
                label="Notes"
                placeholder="What to bring, who is needed when"
                multiline
            />
        </Screen>
    );
}
