package integration

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rastrum/server/api"
)

func TestPullPagesThroughEveryChangeOnce(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	user.save(user.newFolder(), user.newFolder(), user.newFolder())

	first := user.pullPage("limit=2")
	second := user.pullPage("limit=2&since=" + first.NextCursor)
	third := user.pullPage("since=" + second.NextCursor)

	assert.Equal(t, []int{2, 1, 0}, []int{len(first.Changes), len(second.Changes), len(third.Changes)})
	assert.Equal(t, []bool{true, false, false}, []bool{first.HasMore, second.HasMore, third.HasMore})
	assert.Equal(t, second.NextCursor, third.NextCursor)
}

func TestPullEndsAPageOfLargeRecordsEarly(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	score, payload := user.create(user.newScore()), object{"other": strings.Repeat("x", 30_000)}
	for range 2 {
		user.save(buildRecords(110, func(int) record { return user.newAnnotation(score).edit(object{"payload": payload}) })...)
	}

	assert.True(t, user.pullPage("").HasMore)
	assert.Len(t, user.pull(), 221)
	assert.Len(t, user.replica, 221)
}

func TestPullReturnsAnOfflineEditThatIsOlderThanTheCursor(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	user.save(user.newFolder())
	user.pull()

	offlineEdit := user.create(user.newFolder().editAt(time.Now().AddDate(0, -1, 0), nil))

	assert.NotNil(t, user.pullRecord(offlineEdit))
}

// pushEach pushes each record on its own, and may run in any goroutine.
func (c *client) pushEach(records []record) error {
	for _, r := range records {
		body, err := json.Marshal(object{"ops": []any{newOp(r)}})
		if err != nil {
			return err
		}
		received, err := c.trySend(http.MethodPost, "/sync/push", "application/json", bytes.NewReader(body))
		if err != nil || !bytes.Contains(received.body, []byte(`"status":"applied"`)) {
			return errors.Join(fmt.Errorf("push %s id=%s: %s", r.entity, r.getID(), received.body), err)
		}
	}
	return nil
}

// pollUntilDone pulls without a pause while writers run, and once more after them.
func pollUntilDone(t *testing.T, writers *errgroup.Group, readers ...*client) {
	t.Helper()
	done := make(chan error, 1)
	go func() { done <- writers.Wait() }()
	for isDone := false; !isDone; {
		isDone = len(done) > 0
		for _, reader := range readers {
			reader.pull()
		}
	}
	require.NoError(t, <-done)
}

// The writers use different workspaces, so only the reader's cursor orders their commits.
func TestPollingReaderMissesNothingFromConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, recordsPerWriter = 8, 50
	reader := sharedServer.signUp(t)
	recordsByWriter := map[*client][]record{}
	for range writerCount {
		choir := newEnsemble(t, sharedServer)
		choir.owner.save(newInvite(choir.workspace, reader.email, api.MembershipRoleViewer))
		for range recordsPerWriter {
			recordsByWriter[choir.owner] = append(recordsByWriter[choir.owner], choir.owner.newAnnotation(choir.score).moveTo(choir.workspace))
		}
	}
	reader.pull()
	initialCount := len(reader.replica)

	var writers errgroup.Group
	for writer, records := range recordsByWriter {
		writers.Go(func() error { return writer.pushEach(records) })
	}
	pollUntilDone(t, &writers, reader)

	assert.Len(t, reader.replica, initialCount+writerCount*recordsPerWriter)
}

func TestReplicasConvergeWhileAccessChangesRaceWithWrites(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	editor, _ := choir.addMember(api.MembershipRoleEditor)
	editorScore := editor.create(editor.newScore())
	editorLink := editor.create(editor.newShareLink(choir.workspace, editorScore))
	readers := []*client{sharedServer.signUp(t), sharedServer.signUp(t), sharedServer.signUp(t)}
	var ownerEdits, editorEdits []record
	for round := range 10 {
		for index, reader := range readers {
			invite := newInvite(choir.workspace, reader.email, api.MembershipRoleViewer).omit("invitedAt")
			ownerEdits = append(ownerEdits, invite.edit(object{"deleted": (round+index)%2 == 1}))
			editorEdits = append(editorEdits,
				editor.newAnnotation(choir.score).moveTo(choir.workspace),
				editorLink.edit(object{"deleted": index == 1}),
				editorScore.edit(object{"title": fmt.Sprint(round, index)}),
			)
		}
	}

	var writers errgroup.Group
	writers.Go(func() error { return choir.owner.pushEach(ownerEdits) })
	writers.Go(func() error { return editor.pushEach(editorEdits) })
	pollUntilDone(t, &writers, readers...)

	editor.pull()
	assert.Empty(t, readers[0].replica)
	assert.Empty(t, readers[2].replica)
	assert.ElementsMatch(t, slices.Collect(maps.Keys(editor.replica)), slices.Collect(maps.Keys(readers[1].replica)))
	assert.Equal(t, editor.pullRecord(editorScore), readers[1].pullRecord(editorScore))
}
