import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import { QueryFallback } from '../../components/app/QueryFallback';
import { Button, EmptyState, Row, RowGroup, Screen } from '../../components/ui';
import { useScoreDetails, type ScoreDetails } from '../../hooks/library/useScoreDetails';
import { useAccount } from '../../hooks/useAccount';
import type { RootStackParamList } from '../../navigation/routes';
import { updateScoreMetadata } from '../../services/library/libraryEdits';
import { canEditScore } from '../../services/permissions';
import { spacing } from '../../theme';
import { ScoreMetadataSheet } from './ScoreMetadataSheet';
import { FileSection } from './details/FileSection';
import { LibrarySection } from './details/LibrarySection';
import { RecordingSection } from './details/RecordingSection';
import { ScoreOverview } from './details/ScoreOverview';
import { UndrawnNotationSection } from './details/UndrawnNotationSection';
import { confirmAndDeleteItems } from './libraryDialogs';

export function ScoreDetailsScreen({
    route,
    navigation,
}: NativeStackScreenProps<RootStackParamList, 'ScoreDetails'>): ReactElement {
    const query = useScoreDetails(route.params.scoreId);
    if (query.data) {
        return <LoadedDetails details={query.data} />;
    }
    return (
        <Screen onBack={navigation.goBack}>
            {!query.isSuccess && <QueryFallback query={query} />}
            {query.isSuccess && (
                <EmptyState
                    title="This score is gone"
                    message="It was deleted, or it is no longer shared with you."
                    action={{ label: 'Go back', onPress: navigation.popToTop }}
                />
            )}
        </Screen>
    );
}

function LoadedDetails({ details }: { readonly details: ScoreDetails }): ReactElement {
    const account = useAccount();
    const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
    const [isEditing, setIsEditing] = useState(false);
    const { score } = details;
    const isOwner = canEditScore(score, account.userId);

    async function deleteScore(): Promise<void> {
        if (await confirmAndDeleteItems(account, { folderIds: [], scoreIds: [score.id] })) {
            navigation.popToTop();
        }
    }

    return (
        <Screen
            onBack={navigation.goBack}
            actions={
                isOwner && (
                    <Button
                        label="Edit"
                        icon="create-outline"
                        variant="secondary"
                        isPill
                        onPress={() => setIsEditing(true)}
                        style={{ marginRight: spacing.sm }}
                    />
                )
            }
        >
            <ScoreOverview score={score} />
            <OfflineBanner />
            <Button
                label="Open score"
                icon="musical-notes"
                onPress={() => navigation.navigate('Viewer', { scoreId: score.id }, { pop: true })}
            />
            <LibrarySection details={details} isOwner={isOwner} />
            <RecordingSection scoreId={score.id} audio={details.audio} isOwner={isOwner} />
            <FileSection score={score} isOwner={isOwner} />
            <UndrawnNotationSection score={score} />
            {isOwner && (
                <RowGroup>
                    <Row icon="trash-outline" title="Delete score" isDestructive onPress={deleteScore} />
                </RowGroup>
            )}
            {isEditing && (
                <ScoreMetadataSheet
                    metadata={score}
                    onSave={(metadata) => updateScoreMetadata(account, score.id, metadata)}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </Screen>
    );
}
