package integration

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"math"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rastrum/server/api"
)

const (
	sampleRateHz = 44100
	referenceHz  = 440
)

// generateRecording encodes an ffmpeg audio source in the format of fileName.
func generateRecording(t testing.TB, source, fileName string) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	output, err := exec.Command("ffmpeg", "-v", "error", "-f", "lavfi", "-i", source, path).CombinedOutput()
	require.NoError(t, err, "%s", output)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func generateTone(t *testing.T, fileName string) []byte {
	t.Helper()
	return generateRecording(t, fmt.Sprintf("sine=frequency=%d:duration=3:sample_rate=%d", referenceHz, sampleRateHz), fileName)
}

func writeTemporaryFile(t *testing.T, fileName string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// probeDurationMs returns the duration that a player sees. Decoded AAC is longer, since it fills its last frame.
func probeDurationMs(t *testing.T, recording []byte) float64 {
	t.Helper()
	path := writeTemporaryFile(t, "recording", recording)
	output, err := exec.Command("ffprobe", "-v", "error", "-show_entries", "stream=duration", "-of", "csv=p=0", path).Output()
	require.NoError(t, err)
	seconds, err := strconv.ParseFloat(strings.TrimSpace(string(output)), 64)
	require.NoError(t, err)
	return seconds * 1000
}

func decodeSamples(t *testing.T, recording []byte) []float32 {
	t.Helper()
	output, err := exec.Command("ffmpeg", "-v", "error", "-i", writeTemporaryFile(t, "recording", recording), "-ac", "1", "-ar", strconv.Itoa(sampleRateHz), "-f", "f32le", "-").Output()
	require.NoError(t, err)
	samples := make([]float32, len(output)/4)
	require.NoError(t, binary.Read(bytes.NewReader(output), binary.LittleEndian, samples))
	return samples
}

// measureFrequencyHz counts the rising zero crossings in the middle half of a tone.
func measureFrequencyHz(samples []float32) float64 {
	var crossings []int
	for index := len(samples) / 4; index < len(samples)*3/4; index++ {
		if samples[index-1] < 0 && samples[index] >= 0 {
			crossings = append(crossings, index)
		}
	}
	return float64(len(crossings)-1) * sampleRateHz / float64(crossings[len(crossings)-1]-crossings[0])
}

// waitForRender polls a pitched copy, and returns the first response that is not 202.
func (c *client) waitForRender(key string, semitones int) (r response) {
	c.t.Helper()
	waitUntil(c.t, "the render ends", func() bool {
		r = c.get(fmt.Sprintf("/blobs/%s?semitones=%d", key, semitones))
		return r.status != http.StatusAccepted
	})
	return r
}

func TestPitchedCopyIsWithinFiveCentsAndKeepsItsDuration(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		fileName  string
		semitones int
	}{{"tone.mp3", 2}, {"tone.m4a", 2}, {"tone.mp3", -12}, {"tone.mp3", 12}} {
		t.Run(fmt.Sprint(testCase), func(t *testing.T) {
			t.Parallel()
			user, original := sharedServer.signUp(t), generateTone(t, testCase.fileName)

			// The M4A file is uploaded as audio/mpeg too, as one with the wrong extension would be.
			rendered := user.waitForRender(user.uploadBlob(audioContentType, original), testCase.semitones)

			requireStatus(t, rendered, http.StatusOK)
			assert.Equal(t, "audio/mp4", rendered.header.Get("Content-Type"))
			samples := decodeSamples(t, rendered.body)
			cents := 1200 * math.Log2(measureFrequencyHz(samples)/referenceHz)
			durationErrorMs := probeDurationMs(t, rendered.body) - 1000*float64(len(decodeSamples(t, original)))/sampleRateHz
			t.Logf("cents=%.2f durationErrorMs=%.1f", cents, durationErrorMs)
			assert.InDelta(t, 100*testCase.semitones, cents, 5)
			assert.InDelta(t, 0, durationErrorMs, 20)
		})
	}
}

func TestPitchedCopyIsRenderedOnceAndOnlyForReadersOfTheScore(t *testing.T) {
	t.Parallel()
	choir := newEnsemble(t, sharedServer)
	viewer, _ := choir.addMember(api.MembershipRoleViewer)
	key := choir.owner.uploadBlob(audioContentType, generateTone(t, "tone.mp3"))
	choir.owner.save(choir.score.edit(object{"audioBlobKey": key}))
	path := "/blobs/" + key + "?semitones=-3"

	requireStatus(t, viewer.sendJSON(http.MethodHead, path, nil), http.StatusAccepted)
	rendered := viewer.waitForRender(key, -3)

	requireStatus(t, rendered, http.StatusOK)
	assert.Equal(t, rendered.header.Get("ETag"), choir.owner.get(path).header.Get("ETag"))
	requireStatus(t, sharedServer.signUp(t).get(path), http.StatusNotFound)
}

func TestPlaylistUploadedAsARecordingFailsToRender(t *testing.T) {
	t.Parallel()
	user, tonePath := sharedServer.signUp(t), writeTemporaryFile(t, "tone.mp3", generateTone(t, "tone.mp3"))
	key := user.uploadBlob(audioContentType, []byte("#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n"+tonePath+"\n#EXT-X-ENDLIST\n"))

	requireProblem(t, user.waitForRender(key, 1), http.StatusUnprocessableEntity, api.ErrorCodeRenderFailed)
	requireStatus(t, user.sendJSON(http.MethodHead, "/blobs/"+key+"?semitones=1", nil), http.StatusUnprocessableEntity)
}

func TestRenderThatTimedOutIsTriedAgainOnALaterRequest(t *testing.T) {
	t.Parallel()
	shortTimeoutServer := startIsolatedServer(t, settings{"RENDER_TIMEOUT": "1ms"})
	user := shortTimeoutServer.signUp(t)
	key := user.uploadBlob(audioContentType, generateTone(t, "tone.mp3"))
	requireProblem(t, user.waitForRender(key, 1), http.StatusUnprocessableEntity, api.ErrorCodeRenderFailed)
	require.NoError(t, shortTimeoutServer.stop())

	user.server = shortTimeoutServer.startServer(t, nil)
	user.server.execute(t, "UPDATE pitched_copies SET next_attempt_at = next_attempt_at - interval '1 minute'")

	requireStatus(t, user.waitForRender(key, 1), http.StatusOK)
}

func TestSemitonesNeedARecordingAndAValueInRange(t *testing.T) {
	t.Parallel()
	user := sharedServer.signUp(t)
	audioPath, scorePath := "/blobs/"+user.uploadBlob(audioContentType, []byte("audio")), "/blobs/"+user.uploadBlob(scoreContentType, []byte("xml"))

	for _, path := range []string{audioPath + "?semitones=13", audioPath + "?semitones=-13", audioPath + "?semitones=1.5", scorePath + "?semitones=1"} {
		requireProblem(t, user.get(path), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Equal(t, "audio", string(user.get(audioPath+"?semitones=0").body))
}
