import { startBackend } from '../../dev/launcher/backend';
import { servePreviewBuild } from '../../dev/launcher/previewBuild';

/** Serves the preview and a backend, unless the three E2E_* variables name running ones. Returns the teardown. */
export default async function setUpServers() {
    if (process.env.E2E_PREVIEW_URL) {
        return undefined;
    }
    const preview = await servePreviewBuild();
    const backend = await startBackend({ CORS_ORIGINS: preview.url });
    Object.assign(process.env, {
        E2E_PREVIEW_URL: preview.url,
        E2E_API_URL: backend.apiUrl,
        E2E_INBOX_URL: backend.inboxUrl,
    });
    return async () => {
        preview.stop();
        await backend.stop();
    };
}
