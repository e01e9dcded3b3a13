import type { ReactElement } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { DEFAULT_STAFF_SIZE_PERCENT } from '../../services/annotations/viewerPreferences';
import { StaffSizeRow } from './StaffSizeRow';

export function DefaultStaffSizeSetting(): ReactElement {
    const [percent, setPercent] = usePreference(DEFAULT_STAFF_SIZE_PERCENT);
    return <StaffSizeRow icon="resize-outline" percent={percent} onChange={setPercent} />;
}
