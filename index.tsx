import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App';
import { parseApiUrl } from './src/config/apiUrl';
import { createNativeServices } from './src/device/native/createNativeServices';
import { installCrypto } from './src/device/native/installCrypto';

installCrypto();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);
const services = createNativeServices();

function PhoneApp(): ReactElement {
    return <App services={services} apiUrl={apiUrl} />;
}

registerRootComponent(PhoneApp);
