import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ApiSchemas } from '../../api/schemas';
import { getStorageUsage } from '../../services/account/offlineFiles';
import type { StorageUsage } from '../../services/account/offlineFiles';
import { useAccount } from '../useAccount';
import { useLocalQuery } from '../useLocalQuery';

/** Measuring walks every file, so a screen that is not visible passes `isEnabled` false. */
export function useDeviceStorageUsage(isEnabled: boolean): UseQueryResult<StorageUsage> {
    return useLocalQuery({
        key: ['deviceStorageUsage'],
        topics: ['localFile'],
        read: getStorageUsage,
        enabled: isEnabled,
    });
}

export function useCloudStorageUsage(): UseQueryResult<ApiSchemas['StorageUsage']> {
    const account = useAccount();
    return useQuery({
        queryKey: ['cloudStorageUsage', account.userId],
        queryFn: () => account.api.getStorageUsage(),
        staleTime: 0,
    });
}
