// Package apierror defines the errors that services return for a client to see.
package apierror

import (
	"fmt"
	"time"

	"rastrum/server/api"
)

// Error is a refusal of a request. Any other error is internal, and its text stays in the log.
type Error struct {
	Code   api.ErrorCode
	Detail string
	// RetryAfter is zero unless the same request can succeed later.
	RetryAfter time.Duration
}

// New returns an Error with a formatted detail.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}
