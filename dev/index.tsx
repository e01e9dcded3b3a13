import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { parseApiUrl } from '../src/config/apiUrl';
import { createBrowserServices } from './standIns/createBrowserServices';

// A phone draws no focus ring inside a field and selects no text on a drag.
document.head.append(
    Object.assign(document.createElement('style'), {
        textContent: 'input, textarea { outline: none; } body { user-select: none; }',
    }),
);

// Playwright stores the address of its own server, so that one build serves every test run.
const apiUrl = parseApiUrl(localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL, true);
const servicesPromise = createBrowserServices();

function PreviewApp(): ReactElement {
    return <App services={use(servicesPromise)} apiUrl={apiUrl} />;
}

function PreviewRoot(): ReactElement {
    return (
        <Suspense>
            <PreviewApp />
        </Suspense>
    );
}

registerRootComponent(PreviewRoot);
