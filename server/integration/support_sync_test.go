package integration

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

const maxOpCount = 500

func newOp(r record) object {
	return object{"id": uuid.NewString(), "entity": r.entity, "entityId": r.getID(), "op": "upsert", "body": r.fields}
}

func newOps(records []record) []any {
	ops := make([]any, len(records))
	for index, r := range records {
		ops[index] = newOp(r)
	}
	return ops
}

func (c *client) pushOps(ops ...any) []api.OpResult {
	c.t.Helper()
	results := decodeResponse[api.PushResponse](c.t, c.post("/sync/push", object{"ops": ops}), http.StatusOK).Results
	require.Len(c.t, results, len(ops))
	return results
}

func (c *client) push(r record) api.OpResult {
	c.t.Helper()
	return c.pushOps(newOp(r))[0]
}

func (c *client) pushDelete(r record) api.OpResult {
	c.t.Helper()
	op := newOp(r.edit(nil))
	op["op"] = "delete"
	return c.pushOps(op)[0]
}

// save pushes records and requires each to be applied.
func (c *client) save(records ...record) {
	c.t.Helper()
	for batch := range slices.Chunk(records, maxOpCount) {
		for _, result := range c.pushOps(newOps(batch)...) {
			requireApplied(c.t, result)
		}
	}
}

// create saves one record and returns it.
func (c *client) create(r record) record {
	c.t.Helper()
	c.save(r)
	return r
}

func (c *client) pullPage(query string) api.PullResponse {
	c.t.Helper()
	return decodeResponse[api.PullResponse](c.t, c.get("/sync/pull?"+query), http.StatusOK)
}

// pull brings the replica up to date as a device does, and returns the changes.
func (c *client) pull() (changes []api.Change) {
	c.t.Helper()
	for hasMore := true; hasMore; {
		page := c.pullPage("since=" + c.cursor)
		for _, change := range page.Changes {
			key := string(change.Entity) + " " + change.EntityID.String()
			if change.Record.IsNull() {
				delete(c.replica, key)
			} else {
				c.replica[key] = decodeObject(c.t, change.Record.MustGet())
			}
		}
		changes, c.cursor, hasMore = append(changes, page.Changes...), page.NextCursor, page.HasMore
	}
	return changes
}

// pullRecord pulls, and returns the device's copy of r or nil.
func (c *client) pullRecord(r record) object {
	c.t.Helper()
	c.pull()
	return c.replica[string(r.entity)+" "+r.getID()]
}

func decodeObject(t testing.TB, data []byte) (decoded object) {
	t.Helper()
	require.NoError(t, json.Unmarshal(data, &decoded))
	return decoded
}

func getStoredRecord(t testing.TB, result api.OpResult) object {
	t.Helper()
	data, err := result.Record.Get()
	require.NoError(t, err)
	return decodeObject(t, data)
}

func requireApplied(t testing.TB, result api.OpResult) {
	t.Helper()
	if result.Status != api.OpStatusApplied {
		require.Failf(t, "op was not applied", "%s", encodeJSON(t, result))
	}
}

func requireRejected(t testing.TB, result api.OpResult, expectedCode api.OpErrorCode) {
	t.Helper()
	require.Equal(t, &expectedCode, result.ErrorCode, "%s", encodeJSON(t, result))
	require.Equal(t, api.OpStatusRejected, result.Status)
}

// ensemble is a workspace with one shared score.
type ensemble struct {
	owner                       *client
	workspace, score, shareLink record
}

func newEnsemble(t testing.TB, s *server) ensemble {
	t.Helper()
	owner := s.signUp(t)
	workspace, score := owner.newWorkspace(), owner.newScore()
	e := ensemble{owner: owner, workspace: workspace, score: score, shareLink: owner.newShareLink(workspace, score)}
	owner.save(e.workspace, e.score, e.shareLink)
	return e
}

// addMember returns a new active member who has pulled, and their membership.
func (e ensemble) addMember(role api.MembershipRole) (*client, record) {
	e.owner.t.Helper()
	member := e.owner.server.signUp(e.owner.t)
	membership := e.owner.create(newInvite(e.workspace, member.email, role))
	return member, record{api.EntityMembership, member.pullRecord(membership)}
}
