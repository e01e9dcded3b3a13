// Jest gives each test file a copy of process.env; only the real one changes the time zone.
const environment = process.getBuiltinModule('process').env;
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
    environment.TZ = timeZone;
}

export function restoreTimeZone(): void {
    environment.TZ = originalTimeZone;
}
