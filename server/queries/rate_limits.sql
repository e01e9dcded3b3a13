-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS c (key_hash, event_count, window_ends_at)
VALUES (@key_hash, 1, now() + @window_length::interval)
ON CONFLICT (key_hash) DO UPDATE
SET event_count = CASE WHEN c.window_ends_at > now() THEN c.event_count + 1 ELSE 1 END,
    window_ends_at = CASE WHEN c.window_ends_at > now() THEN c.window_ends_at ELSE excluded.window_ends_at END
RETURNING event_count, window_ends_at;

-- name: DecrementRateLimitCounter :exec
UPDATE rate_limit_counters SET event_count = event_count - 1 WHERE key_hash = $1 AND event_count > 0;

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE window_ends_at < now();
