/** Validates the server address of a build. A release build sends passwords, so it must use HTTPS. */
export function parseApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
    const pattern = isDevelopment ? /^https?:\/\/[^/]/ : /^https:\/\/[^/]/;
    if (!configuredUrl || !pattern.test(configuredUrl)) {
        const schemes = isDevelopment ? 'http:// or https://' : 'https://';
        throw new Error(`EXPO_PUBLIC_API_URL must start with ${schemes}: value=${configuredUrl}`);
    }
    return configuredUrl.replace(/\/+$/, '');
}
