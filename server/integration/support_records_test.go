package integration

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"maps"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"rastrum/server/api"
)

const (
	scoreContentType = "application/vnd.recordare.musicxml+xml"
	audioContentType = "audio/mpeg"
)

// record is the wire form of a record, kept apart from the server's types so that tests check the JSON itself.
type record struct {
	entity api.Entity
	fields object
}

// editClock gives every edit a later time than the one before.
var editClock struct {
	sync.Mutex
	lastTime time.Time
}

func advanceEditClock() time.Time {
	editClock.Lock()
	defer editClock.Unlock()
	editClock.lastTime = time.UnixMilli(max(time.Now().UnixMilli(), editClock.lastTime.UnixMilli()) + 1)
	return editClock.lastTime
}

func formatTime(value time.Time) string {
	return value.UTC().Format("2006-01-02T15:04:05.000Z")
}

// newRecord dates a record an hour back, so that tests can date an edit earlier than another.
func newRecord(entity api.Entity, fields object) record {
	return record{entity, object{"id": uuid.NewString(), "deleted": false}}.editAt(time.Now().Add(-time.Hour), fields)
}

func (r record) getID() string {
	return r.getText("id")
}

func (r record) getText(field string) string {
	text, _ := r.fields[field].(string)
	return text
}

// edit returns a changed copy that is later than every edit before it.
func (r record) edit(changes object) record {
	return r.editAt(advanceEditClock(), changes)
}

func (r record) editAt(updatedAt time.Time, changes object) record {
	fields := maps.Clone(r.fields)
	fields["updatedAt"] = formatTime(updatedAt)
	maps.Copy(fields, changes)
	return record{r.entity, fields}
}

func (r record) omit(fieldNames ...string) record {
	fields := maps.Clone(r.fields)
	for _, name := range fieldNames {
		delete(fields, name)
	}
	return record{r.entity, fields}
}

func (r record) moveTo(workspace record) record {
	changes := object{"workspaceId": workspace.getID()}
	if r.entity == api.EntityAnnotation {
		changes["visibility"] = "shared"
	}
	return r.edit(changes)
}

func (c *client) putBlob(key, contentType string, content []byte) response {
	c.t.Helper()
	return c.send(http.MethodPut, "/blobs/"+key, contentType, bytes.NewReader(content))
}

func (c *client) uploadBlob(contentType string, content []byte) (key string) {
	c.t.Helper()
	key = uuid.NewString()
	requireStatus(c.t, c.putBlob(key, contentType, content), http.StatusCreated)
	return key
}

// uploadScoreFile returns the fields that refer to a new score file.
func (c *client) uploadScoreFile() object {
	c.t.Helper()
	content := []byte("<score-partwise>" + uuid.NewString() + "</score-partwise>")
	hash := sha256.Sum256(content)
	return object{"xmlBlobKey": c.uploadBlob(scoreContentType, content), "xmlHash": hex.EncodeToString(hash[:])}
}

func (c *client) newFolder() record {
	return newRecord(api.EntityFolder, object{"ownerId": c.userID, "parentId": nil, "name": "Etudes"})
}

// newScore uploads the score's file, but does not push the record.
func (c *client) newScore() record {
	c.t.Helper()
	fields := c.uploadScoreFile()
	maps.Copy(fields, object{
		"ownerId": c.userID, "folderId": nil, "title": "Wiegenlied", "composer": "Johannes Brahms", "tags": []string{},
		"parts": []string{"Voice", "Piano"}, "measureCount": 18, "writtenTempoBpm": 72, "lyricsText": "Guten Abend, gut' Nacht",
		"audioBlobKey": nil, "audioOffsetMs": 0, "measureTimesMs": nil, "version": 1,
	})
	return newRecord(api.EntityScore, fields)
}

func (c *client) newAnnotation(score record) record {
	return newRecord(api.EntityAnnotation, object{
		"scoreId": score.getID(), "authorId": c.userID, "visibility": "private", "workspaceId": nil, "type": "text",
		"anchor":  object{"part": "P1", "measure": 12, "noteIndex": nil, "staffOffsetY": -2.5},
		"payload": object{"text": "breathe"}, "color": "#C62828",
	})
}

func (c *client) newWorkspace() record {
	return newRecord(api.EntityWorkspace, object{"ownerId": c.userID, "name": "Chamber Choir", "createdAt": formatTime(time.Now())})
}

func newInvite(workspace record, email string, role api.MembershipRole) record {
	invite := newRecord(api.EntityMembership, object{
		"workspaceId": workspace.getID(), "userId": nil, "inviteEmail": email, "role": role, "state": "invited",
	})
	invite.fields["invitedAt"] = invite.fields["updatedAt"]
	return invite
}

func (c *client) newShareLink(workspace, score record) record {
	return newRecord(api.EntityShareLink, object{
		"workspaceId": workspace.getID(), "scoreId": score.getID(), "sharedBy": c.userID, "sharedAt": formatTime(time.Now()),
	})
}

func (c *client) newSetlist() record {
	return newRecord(api.EntitySetlist, object{"ownerId": c.userID, "workspaceId": nil, "name": "Spring concert", "items": []object{}})
}

func (c *client) newRehearsal() record {
	return newRecord(api.EntityRehearsal, object{
		"ownerId": c.userID, "workspaceId": nil, "startsAt": "2030-03-01T18:30:00.000Z", "durationMin": 90,
		"location": "Parish hall", "setlistId": nil, "notes": "",
	})
}

func (c *client) newPracticeState(score record) record {
	return newRecord(api.EntityPracticeState, object{
		"id": uuid.NewSHA1(uuid.MustParse(c.userID), []byte(score.getID())).String(), "scoreId": score.getID(), "userId": c.userID,
		"tempoPct": 100, "transposeSemitones": 0, "transposeAudio": false, "loopStart": nil, "loopEnd": nil,
		"learnedSecPerMeasure": []float64{},
	})
}
