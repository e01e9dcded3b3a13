import { create } from 'zustand';
import type { FileStore } from '../device/files';
import type { ThemePreference } from '../theme';

// The theme belongs to the device, not to an account, because Sign-in uses it too.
const PREFERENCE_PATH = 'theme.txt';
const PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'sepia', 'stage'];

export const useThemePreference = create<ThemePreference>(() => 'system');

export function loadThemePreference(files: FileStore): void {
    const storedValue = files.exists(PREFERENCE_PATH) ? files.readText(PREFERENCE_PATH) : null;
    useThemePreference.setState(PREFERENCES.find((preference) => preference === storedValue) ?? 'system', true);
}

export function saveThemePreference(files: FileStore, preference: ThemePreference): void {
    files.write(PREFERENCE_PATH, preference);
    useThemePreference.setState(preference, true);
}
