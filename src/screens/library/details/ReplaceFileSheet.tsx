import { useEffect, useState, type ReactElement } from 'react';
import {
    Banner,
    Button,
    ButtonRow,
    FieldError,
    ProgressBar,
    Row,
    RowGroup,
    Sheet,
    showToast,
    Text,
} from '../../../components/ui';
import type { ExternalFile } from '../../../device/files';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalMutation } from '../../../hooks/useLocalMutation';
import { describeError } from '../../../services/account/describeError';
import { applyEdition, prepareEdition, type Edition } from '../../../services/library/replaceEdition';
import { describeImportFailure, type ImportFailure } from '../../../services/library/scoreFiles';

interface ReplaceFileSheetProps {
    readonly scoreId: string;
    readonly file: ExternalFile;
    readonly onClose: () => void;
}

export function ReplaceFileSheet({ scoreId, file, onClose }: ReplaceFileSheetProps): ReactElement {
    const account = useAccount();
    const [progress, setProgress] = useState(0);
    const [edition, setEdition] = useState<Edition | null>(null);
    const [failure, setFailure] = useState<ImportFailure | null>(null);
    const replacement = useLocalMutation(applyEdition);

    useEffect(() => {
        const controller = new AbortController();
        prepareEdition(account, scoreId, file, { signal: controller.signal, onProgress: setProgress }).then(
            setEdition,
            (error) => {
                if (!controller.signal.aborted) {
                    setFailure(describeImportFailure(error));
                }
            },
        );
        return () => controller.abort();
    }, [account, scoreId, file]);

    function finishReplacement(): void {
        showToast('File replaced');
        onClose();
    }

    const footer = (
        <ButtonRow>
            <Button label="Cancel" variant="neutral" isDisabled={replacement.isPending} onPress={onClose} />
            {edition && !edition.isIdentical && (
                <Button
                    label="Replace"
                    isBusy={replacement.isPending}
                    onPress={() => replacement.mutate(edition, { onSuccess: finishReplacement })}
                />
            )}
        </ButtonRow>
    );

    return (
        <Sheet title="Replace file" subtitle={file.name} footer={footer} onClose={onClose}>
            {!edition && !failure && (
                <>
                    <Text variant="secondary">Comparing it with the current file…</Text>
                    <ProgressBar label="Comparing files" fraction={progress} />
                </>
            )}
            <FieldError message={failure?.title} />
            {failure && <Text variant="secondary">{failure.explanation}</Text>}
            {edition && <EditionSummary edition={edition} />}
            {replacement.isError && <FieldError message={describeError(replacement.error)} />}
        </Sheet>
    );
}

function EditionSummary({ edition }: { readonly edition: Edition }): ReactElement {
    const { isIdentical, keptMeasureCount, addedMeasureCount, removedMeasureCount, resetsRecordingAlignment } = edition;
    if (isIdentical) {
        return <Banner tone="neutral" message="This is the same file that the score already has." />;
    }
    return (
        <>
            <RowGroup>
                <Row icon="checkmark-circle-outline" title="Measures matched" value={String(keptMeasureCount)} />
                <Row icon="add-circle-outline" title="Measures added" value={String(addedMeasureCount)} />
                <Row icon="remove-circle-outline" title="Measures removed" value={String(removedMeasureCount)} />
            </RowGroup>
            {removedMeasureCount > keptMeasureCount && (
                <Banner message="Most measures have no match. Check that this is the same piece." />
            )}
            {resetsRecordingAlignment && <Banner message="The recording stays, but you will need to align it again." />}
            <Text variant="secondary">
                Everyone’s marks, setlists and rehearsals follow their measures.
                {removedMeasureCount > 0 && ' A mark on a removed measure stays in the score’s list of marks.'}
            </Text>
        </>
    );
}
