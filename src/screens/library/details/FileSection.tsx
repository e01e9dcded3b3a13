import { useState, type ReactElement } from 'react';
import { runReportingErrors } from '../../../components/app/runReportingErrors';
import { Row, RowGroup, SectionHeader } from '../../../components/ui';
import type { ExternalFile } from '../../../device/files';
import { useAccount } from '../../../hooks/useAccount';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { exportOriginal, getExportFileName } from '../../../services/library/exportOriginal';
import type { ScoreRecord } from '../../../storage/entities';
import { ReplaceFileSheet } from './ReplaceFileSheet';

interface FileSectionProps {
    readonly score: ScoreRecord;
    readonly isOwner: boolean;
}

export function FileSection({ score, isOwner }: FileSectionProps): ReactElement {
    const account = useAccount();
    const { filePicker, sharing } = useDeviceServices();
    const [replacementFile, setReplacementFile] = useState<ExternalFile | null>(null);

    async function pickReplacement(): Promise<void> {
        const files = await filePicker.pickScoreFiles();
        setReplacementFile(files.at(0) ?? null);
    }

    return (
        <>
            <SectionHeader title="File" />
            <RowGroup>
                <Row
                    icon="share-outline"
                    title="Export original"
                    subtitle={getExportFileName(score)}
                    onPress={() => runReportingErrors(() => exportOriginal(account, sharing, score.id))}
                />
                {isOwner && (
                    <Row
                        icon="documents-outline"
                        title="Replace file"
                        subtitle="Use a corrected edition and keep all marks"
                        onPress={() => runReportingErrors(pickReplacement)}
                    />
                )}
            </RowGroup>
            {replacementFile && (
                <ReplaceFileSheet scoreId={score.id} file={replacementFile} onClose={() => setReplacementFile(null)} />
            )}
        </>
    );
}
