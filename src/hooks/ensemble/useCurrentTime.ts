import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed every minute. */
export function useCurrentTime(): Date {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return now;
}
