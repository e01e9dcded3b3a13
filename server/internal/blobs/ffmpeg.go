package blobs

import (
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"os/exec"
	"strconv"
)

const (
	semitonesPerOctave = 12
	maxDiagnosticBytes = 2048
	// The duration is measured by counting one-byte samples at this rate.
	measuringRateHz = 8000
)

// ffmpeg runs commands on one input file. The demuxer is fixed, so that an upload that is really a playlist cannot make
// it open anything else.
type ffmpeg struct {
	executablePath string
	inputPath      string
	demuxer        string
}

// shiftPitch transposes a recording without changing its duration.
func shiftPitch(ctx context.Context, ffmpegPath, inputPath, outputPath string, semitones int) error {
	demuxer, err := detectDemuxer(inputPath)
	if err != nil {
		return err
	}
	input := ffmpeg{executablePath: ffmpegPath, inputPath: inputPath, demuxer: demuxer}
	// The headers of an MP3 file give only an estimate of its duration, so the file is decoded once to measure it.
	var sampleCount byteCounter
	if err := input.run(ctx, &sampleCount, "-ac", "1", "-ar", strconv.Itoa(measuringRateHz), "-f", "u8", "pipe:1"); err != nil {
		return err
	}
	if sampleCount == 0 {
		return errors.New("recording has no samples")
	}
	// The rubberband filter drops up to 170 ms at the end of its input, so it gets a second of silence to drop instead.
	filters := fmt.Sprintf("apad=pad_dur=1,rubberband=pitch=%.9f,asetpts=N/SR/TB,atrim=duration=%.6f",
		math.Exp2(float64(semitones)/semitonesPerOctave), float64(sampleCount)/measuringRateHz)
	return input.run(ctx, nil, "-af", filters, "-c:a", "aac", "-aac_coder", "fast", "-b:a", "160k",
		"-movflags", "+faststart", "-f", "ipod", "-y", "file:"+outputPath)
}

func (f ffmpeg) run(ctx context.Context, stdout io.Writer, outputArguments ...string) error {
	arguments := append([]string{
		"-nostdin", "-v", "error", "-protocol_whitelist", "file", "-f", f.demuxer, "-i", "file:" + f.inputPath,
		"-map", "0:a:0", "-map_metadata", "-1",
	}, outputArguments...)
	command := exec.CommandContext(ctx, f.executablePath, arguments...)
	// ffmpeg parses untrusted files, so it does not inherit the server's secrets.
	command.Env = []string{"PATH=" + os.Getenv("PATH")}
	var diagnostics truncatingBuffer
	command.Stdout, command.Stderr = stdout, &diagnostics
	if err := command.Run(); err != nil {
		return fmt.Errorf("run ffmpeg demuxer=%s: %w: %s", f.demuxer, err, diagnostics)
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

// byteCounter discards a stream and counts its length.
type byteCounter int64

func (c *byteCounter) Write(data []byte) (int, error) {
	*c += byteCounter(len(data))
	return len(data), nil
}
