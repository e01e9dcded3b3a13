// Package emailaddress validates email addresses and gives each one canonical form.
package emailaddress

import (
	"errors"
	"net/mail"
	"strings"
)

// ErrInvalid reports text that is not one bare email address.
var ErrInvalid = errors.New("not a valid email address")

// Normalize trims and lowercases text. It refuses display names, comments and lists of addresses.
func Normalize(text string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized {
		return "", ErrInvalid
	}
	return normalized, nil
}
