import type { ReactElement } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { DEFAULT_STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';
import { StaffSizeRow } from './StaffSizeRow';

export function DefaultStaffSizeSetting(): ReactElement {
    const [percent, setPercent] = usePreference(DEFAULT_STAFF_SIZE_PERCENT);
    return <StaffSizeRow subtitle="Unless a score has its own" percent={percent} onChange={setPercent} />;
}
