package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger sends asynq's messages to the structured log.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug("asynq", "detail", fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Info("asynq", "detail", fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Error("asynq", "detail", fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { slog.Error("asynq", "detail", fmt.Sprint(arguments...)) }
