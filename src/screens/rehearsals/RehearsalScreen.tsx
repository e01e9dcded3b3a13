import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { UnavailableScreen } from '../../components/app/QueryFallback';
import { formatCount } from '../../components/app/formatCount';
import { runReportingErrors } from '../../components/app/runReportingErrors';
import { UnsharedScoresBanner } from '../../components/ensemble/UnsharedScoresBanner';
import { formatMinutes, formatSetlistSize, joinDetails } from '../../components/ensemble/ensembleText';
import {
    Button,
    Card,
    Icon,
    Row,
    RowGroup,
    Screen,
    SectionHeader,
    showToast,
    showUndoToast,
    Text,
} from '../../components/ui';
import { useCurrentTime } from '../../hooks/ensemble/useCurrentTime';
import { usePassages, useRehearsal } from '../../hooks/ensemble/useRehearsals';
import { useSetlist } from '../../hooks/ensemble/useSetlists';
import { useAccount } from '../../hooks/useAccount';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { describeErrorCode } from '../../services/account/describeError';
import { exportCalendar } from '../../services/rehearsals/calendarExport';
import { deleteRehearsal, restoreRehearsals } from '../../services/rehearsals/rehearsalEdits';
import { listFollowingRehearsals, type Passage, type Rehearsal } from '../../services/rehearsals/rehearsalQueries';
import { formatLongDate, formatTimeRange } from '../../services/rehearsals/rehearsalSchedule';
import { spacing } from '../../theme';
import { PassageCard } from './PassageCard';
import { chooseSeriesScope } from './rehearsalDialogs';
import type { RehearsalsStackParamList } from './routes';

type RehearsalScreenProps = NativeStackScreenProps<RehearsalsStackParamList, 'Rehearsal'>;

interface RehearsalContentProps extends Pick<RehearsalScreenProps, 'navigation'> {
    readonly rehearsal: Rehearsal;
}

export function RehearsalScreen({ navigation, route }: RehearsalScreenProps): ReactElement {
    const query = useRehearsal(route.params.rehearsalId);
    if (!query.data) {
        return <UnavailableScreen query={query} noun="rehearsal" onBack={navigation.goBack} />;
    }
    return <RehearsalContent rehearsal={query.data} navigation={navigation} />;
}

function RehearsalContent({ rehearsal, navigation }: RehearsalContentProps): ReactElement {
    const account = useAccount();
    const { sharing } = useDeviceServices();
    const now = useCurrentTime();
    const [{ uses24hourClock }] = useCalendars();
    const setlist = useSetlist(rehearsal.setlistId).data;
    const { id: rehearsalId, title, workspace, startsAt, durationMin, location, seriesId, items, notes } = rehearsal;

    async function addToCalendar(): Promise<void> {
        const scope = await chooseSeriesScope(account, rehearsal, 'Add to calendar');
        if (scope !== null) {
            const following = scope === 'following' ? listFollowingRehearsals(account, rehearsal) : [];
            await exportCalendar(account, sharing, [rehearsal, ...following]);
        }
    }

    async function deleteWithUndo(): Promise<void> {
        const scope = await chooseSeriesScope(account, rehearsal, 'Delete rehearsal');
        if (scope !== null) {
            const deletedIds = deleteRehearsal(account, rehearsalId, scope);
            navigation.goBack();
            showUndoToast(
                `Deleted ${formatCount(deletedIds.length, 'rehearsal')}`,
                () => void runReportingErrors(() => restoreRehearsals(account, deletedIds)),
            );
        }
    }

    return (
        <Screen
            title={title}
            subtitle={seriesId === null ? 'Rehearsal' : 'Weekly rehearsal'}
            onBack={navigation.goBack}
            actions={
                rehearsal.canEdit && (
                    <Button
                        isPill
                        variant="secondary"
                        label="Edit"
                        onPress={() => navigation.navigate('RehearsalEditor', { rehearsalId })}
                    />
                )
            }
        >
            <OfflineBanner />
            <RowGroup>
                <Row
                    icon="time-outline"
                    title={formatLongDate(new Date(startsAt), now)}
                    titleVariant="bodyStrong"
                    subtitle={joinDetails(formatTimeRange(rehearsal, uses24hourClock), formatMinutes(durationMin))}
                />
                {location !== '' && <Row icon="location-outline" title="Location" subtitle={location} />}
                {setlist && (
                    <Row
                        icon="list-outline"
                        title={setlist.name}
                        subtitle={joinDetails('Setlist', formatSetlistSize(setlist))}
                        hasChevron
                        onPress={() => navigation.navigate('Setlist', { setlistId: setlist.id })}
                    />
                )}
            </RowGroup>
            {workspace && <UnsharedScoresBanner workspace={workspace} scoreIds={items.map((item) => item.scoreId)} />}
            {items.length > 0 && <PassageList rehearsal={rehearsal} />}
            {notes !== '' && (
                <>
                    <SectionHeader title="Notes" />
                    <Card>
                        <Text selectable>{notes}</Text>
                    </Card>
                </>
            )}
            <View style={styles.actions}>
                <RowGroup>
                    <Row
                        icon="calendar-outline"
                        title="Add to calendar"
                        onPress={() => void runReportingErrors(addToCalendar)}
                    />
                    {rehearsal.canEdit && (
                        <Row
                            icon="trash-outline"
                            title="Delete rehearsal"
                            isDestructive
                            onPress={() => void runReportingErrors(deleteWithUndo)}
                        />
                    )}
                </RowGroup>
            </View>
        </Screen>
    );
}

function PassageList({ rehearsal }: { readonly rehearsal: Rehearsal }): ReactElement {
    const navigation = useNavigation();
    const passages = usePassages(rehearsal.items).data ?? [];

    function openPassage({ score, span }: Passage): void {
        if (score) {
            navigation.navigate('Viewer', {
                scoreId: score.id,
                startMeasure: span?.startMeasure,
                loop: span ?? undefined,
            });
        } else {
            showToast(describeErrorCode('score_missing'));
        }
    }

    return (
        <>
            <SectionHeader title="Passages" />
            <View style={styles.passages}>
                {passages.map((passage, index) => (
                    <PassageCard
                        key={passage.item.id}
                        passage={passage}
                        index={index}
                        indicator={
                            passage.score && (
                                <Icon name={passage.span ? 'repeat' : 'chevron-forward'} size={20} color="primary" />
                            )
                        }
                        onPress={() => openPassage(passage)}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    passages: { gap: spacing.cardGap },
    actions: { marginTop: spacing.sm },
});
