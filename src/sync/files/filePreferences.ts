import { definePreference } from '../../storage/preferences';

export const KEEP_ALL_OFFLINE = definePreference('files.keepAllOffline', true);

export const AUDIO_ON_WIFI_ONLY = definePreference('files.audioOnWifiOnly', false);
