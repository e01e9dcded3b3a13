import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState as ExpoNetworkState } from 'expo-network';
import type { NetworkMonitor, NetworkState } from '../DeviceServices';

// isInternetReachable is not consulted: the server may be on a local network that has no internet access.
function toNetworkState({ isConnected, type }: ExpoNetworkState): NetworkState {
    return { isOnline: isConnected !== false, isMetered: type === NetworkStateType.CELLULAR };
}

export const nativeNetwork: NetworkMonitor = {
    getState: async () => toNetworkState(await getNetworkStateAsync()),
    subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(toNetworkState(state)));
        return () => subscription.remove();
    },
};
