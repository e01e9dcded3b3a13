// Package timestamp formats times for the wire, in UTC and at a fixed width so that they compare as strings.
package timestamp

import (
	"fmt"
	"time"
)

const (
	millisecondLayout = `"2006-01-02T15:04:05.000Z"`
	cursorLayout      = "2006-01-02T15:04:05.000000Z"
	minYear           = 1900
	maxYear           = 9999
)

// Time is a time with the millisecond precision of a JavaScript Date.
type Time struct {
	time.Time
}

// From truncates value to milliseconds.
func From(value time.Time) Time {
	return Time{value.UTC().Truncate(time.Millisecond)}
}

// MarshalJSON implements json.Marshaler.
func (t Time) MarshalJSON() ([]byte, error) {
	return t.UTC().AppendFormat(nil, millisecondLayout), nil
}

// UnmarshalJSON implements json.Unmarshaler for RFC 3339 strings.
func (t *Time) UnmarshalJSON(data []byte) error {
	var parsed time.Time
	if err := parsed.UnmarshalJSON(data); err != nil {
		return err
	}
	if year := parsed.UTC().Year(); year < minYear || year > maxYear {
		return fmt.Errorf("timestamp year=%d is outside %d..%d", year, minYear, maxYear)
	}
	*t = From(parsed)
	return nil
}

// FormatCursor formats a change log position, which has microsecond precision.
func FormatCursor(position time.Time) string {
	return position.UTC().Format(cursorLayout)
}

// ParseCursor parses a change log position. The empty cursor precedes every change.
func ParseCursor(cursor string) (time.Time, error) {
	if cursor == "" {
		return time.Unix(0, 0), nil
	}
	return time.Parse(time.RFC3339Nano, cursor)
}
