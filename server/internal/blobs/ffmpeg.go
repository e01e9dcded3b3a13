package blobs

import (
	"context"
	"fmt"
	"io"
	"math"
	"os"
	"os/exec"
)

const (
	semitonesPerOctave = 12
	maxDiagnosticBytes = 2048
)

// shiftPitch transposes a recording without changing its duration. The demuxer is fixed, so that an upload that is
// really a playlist cannot make ffmpeg open anything else.
func shiftPitch(ctx context.Context, ffmpegPath, inputPath, outputPath string, semitones int) error {
	demuxer, err := detectDemuxer(inputPath)
	if err != nil {
		return err
	}
	command := exec.CommandContext(ctx, ffmpegPath,
		"-nostdin", "-v", "error", "-protocol_whitelist", "file", "-f", demuxer, "-i", "file:"+inputPath,
		"-map", "0:a:0", "-map_metadata", "-1",
		"-af", fmt.Sprintf("rubberband=pitch=%.9f", math.Exp2(float64(semitones)/semitonesPerOctave)),
		"-c:a", "aac", "-b:a", "160k", "-movflags", "+faststart", "-f", "ipod", "-y", "file:"+outputPath,
	)
	// ffmpeg parses untrusted files, so it does not inherit the server's secrets.
	command.Env = []string{"PATH=" + os.Getenv("PATH")}
	var diagnostics truncatingBuffer
	command.Stderr = &diagnostics
	if err := command.Run(); err != nil {
		return fmt.Errorf("run ffmpeg demuxer=%s semitones=%d: %w: %s", demuxer, semitones, err, diagnostics)
	}
	return nil
}

// detectDemuxer looks at the content, because recordings often have the wrong file extension.
func detectDemuxer(path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", fmt.Errorf("open render input: %w", err)
	}
	defer file.Close()
	// An MP4 file starts with the length of its first box and the type "ftyp".
	var header [8]byte
	if _, err := io.ReadFull(file, header[:]); err != nil {
		return "", fmt.Errorf("read header of render input: %w", err)
	}
	if string(header[4:]) == "ftyp" {
		return "mov", nil
	}
	return "mp3", nil
}

// truncatingBuffer keeps the start of a stream. ffmpeg reports every corrupt frame.
type truncatingBuffer []byte

func (b *truncatingBuffer) Write(data []byte) (int, error) {
	*b = append(*b, data[:min(len(data), maxDiagnosticBytes-len(*b))]...)
	return len(data), nil
}
