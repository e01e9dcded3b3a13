package timestamp

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTimeIsNormalizedToUTCMilliseconds(t *testing.T) {
	var parsed Time
	require.NoError(t, json.Unmarshal([]byte(`"2030-03-01T02:02:03.120999+01:00"`), &parsed))

	encoded, err := json.Marshal(parsed)

	require.NoError(t, err)
	assert.Equal(t, `"2030-03-01T01:02:03.120Z"`, string(encoded))
}

func TestTimeRefusesAYearThatNeedsFiveDigitsInUTC(t *testing.T) {
	require.Error(t, json.Unmarshal([]byte(`"9999-12-31T23:00:00-05:00"`), new(Time)))
}

func TestCursorKeepsMicrosecondsAtAFixedWidth(t *testing.T) {
	position := time.Date(2030, time.March, 1, 2, 2, 3, 120_010_000, time.FixedZone("", 3600))

	cursor := FormatCursor(position)
	parsed, err := ParseCursor(cursor)

	require.NoError(t, err)
	assert.Equal(t, "2030-03-01T01:02:03.120010Z", cursor)
	assert.True(t, parsed.Equal(position))
}
