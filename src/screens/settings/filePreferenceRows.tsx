import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/ui';
import { usePreference } from '../../hooks/usePreference';
import { AUDIO_ON_WIFI_ONLY, KEEP_ALL_OFFLINE } from '../../sync/files/filePreferences';

export function KeepAllOfflineRow(): ReactElement {
    const [isOn, setIsOn] = usePreference(KEEP_ALL_OFFLINE);
    return (
        <SwitchRow
            title="Keep all scores offline"
            subtitle={isOn ? undefined : 'Keeps scores that you chose, opened within 30 days or put in a setlist.'}
            icon="cloud-download-outline"
            value={isOn}
            onValueChange={setIsOn}
        />
    );
}

export function AudioOnWifiOnlyRow(): ReactElement {
    const [isOn, setIsOn] = usePreference(AUDIO_ON_WIFI_ONLY);
    return (
        <SwitchRow
            title="Audio on Wi-Fi only"
            subtitle="Scores and marks still sync on mobile data."
            icon="wifi-outline"
            value={isOn}
            onValueChange={setIsOn}
        />
    );
}
