import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ScoreUnavailable } from '../../components/score/ScoreUnavailable';
import { EmptyState, LoadingState, Screen } from '../../components/ui';
import { useScoreAudio } from '../../hooks/practice/useRecording';
import { useAccount } from '../../hooks/useAccount';
import { useHoldSession } from '../../hooks/useSession';
import { useOpenScore } from '../../hooks/viewer/useOpenScore';
import type { RootStackParamList } from '../../navigation/routes';
import { canEditScore } from '../../services/permissions';
import { ALIGNMENT_TITLE, AlignmentEditor } from './AlignmentEditor';

type AudioAlignmentScreenProps = NativeStackScreenProps<RootStackParamList, 'AudioAlignment'>;

export function AudioAlignmentScreen({ navigation, route }: AudioAlignmentScreenProps): ReactElement {
    const { scoreId } = route.params;
    const { userId } = useAccount();
    const score = useOpenScore(scoreId, 0);
    const audio = useScoreAudio(scoreId);
    useHoldSession();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const goBack = (): void => navigation.goBack();

    if (score.status === 'ready' && audio && canEditScore(score.record, userId)) {
        return (
            <AlignmentEditor key={score.record.xmlHash + audio.blobKey} score={score} audio={audio} onClose={goBack} />
        );
    }

    function renderUnavailableState(): ReactElement {
        if (score.status !== 'ready') {
            return <ScoreUnavailable score={score} onBack={goBack} />;
        }
        if (audio === undefined) {
            return <LoadingState label="Opening the recording" />;
        }
        return (
            <EmptyState
                icon="disc-outline"
                title={audio ? 'This recording isn’t yours' : 'No recording to align'}
                message={
                    audio
                        ? 'Only the score’s owner can align it.'
                        : 'Attach an MP3 or M4A in the score’s details first.'
                }
                action={{ label: 'Go back', onPress: goBack }}
            />
        );
    }

    return (
        <Screen barTitle={ALIGNMENT_TITLE} onBack={goBack} isScrollable={false}>
            {renderUnavailableState()}
        </Screen>
    );
}
