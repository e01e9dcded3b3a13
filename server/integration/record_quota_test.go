package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

// A folder is charged about 440 bytes, so this quota holds two.
var smallRecordQuota = settings{"RECORD_QUOTA_BYTES": "1000"}

func TestRecordQuotaRefusesNewRecordsOfItsAccountOnly(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, smallRecordQuota)
	user, otherUser := s.signUp(t), s.signUp(t)

	results := user.pushOps(newOps([]record{user.newFolder(), user.newFolder(), user.newFolder()})...)

	requireApplied(t, results[1])
	requireRejected(t, results[2], api.OpErrorCodeRecordQuotaExceeded)
	requireRejected(t, user.push(user.newFolder()), api.OpErrorCodeRecordQuotaExceeded)
	assert.Len(t, user.pull(), 2)
	requireApplied(t, otherUser.push(otherUser.newFolder()))
}

func TestFullAccountCanEditUpToTwiceItsRecordQuota(t *testing.T) {
	t.Parallel()
	user := startIsolatedServer(t, smallRecordQuota).signUp(t)
	rehearsal := user.create(user.newRehearsal())
	setNotes := func(length int) api.OpResult {
		return user.push(rehearsal.edit(object{"notes": strings.Repeat("x", length)}))
	}

	// Edits are charged only for their growth, so repeating them uses nothing up.
	for range 5 {
		requireApplied(t, setNotes(1000))
		requireApplied(t, setNotes(0))
	}
	requireRejected(t, setNotes(2000), api.OpErrorCodeRecordQuotaExceeded)
	requireApplied(t, user.pushDelete(rehearsal))
}

func TestPurgeFreesRecordQuota(t *testing.T) {
	t.Parallel()
	s := startIsolatedServer(t, smallRecordQuota)
	user := s.signUp(t)
	folders := []record{user.create(user.newFolder()), user.create(user.newFolder())}
	for _, folder := range folders {
		requireApplied(t, user.pushDelete(folder))
	}
	requireRejected(t, user.push(user.newFolder()), api.OpErrorCodeRecordQuotaExceeded)

	purgeAfterDays(t, s, 31)
	waitUntil(t, "the folders are purged", func() bool { return s.countRows(t, "folders") == 0 })

	require.Equal(t, 1, s.countRows(t, "users WHERE record_bytes = 512"), "only the two tombstones are still charged")
	requireApplied(t, user.push(user.newFolder()))
}
