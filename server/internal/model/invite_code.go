package model

import (
	"crypto/rand"
	"strings"
)

const (
	inviteCodeLength = 8
	// inviteCodeAlphabet omits 0, 1, I and O, which are misread as each other. Its 32 characters
	// divide 256, so a random byte selects one uniformly.
	inviteCodeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// NewInviteCode returns a random invite code.
func NewInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteCodeAlphabet[int(value)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// ParseInviteCode returns the canonical form of a typed invite code or a pasted invite link. It
// ignores case, separators and the digit script. ok is false when text cannot be a code.
func ParseInviteCode(text string) (code string, ok bool) {
	if _, afterPath, isLink := strings.Cut(text, "/invite/"); isLink {
		text = afterPath
		if end := strings.IndexAny(text, "/?# \n"); end >= 0 {
			text = text[:end]
		}
	}
	code = strings.ToUpper(NormalizeDigits(strings.Join(strings.FieldsFunc(text, isDigitSeparator), "")))
	if len(code) != inviteCodeLength || strings.Trim(code, inviteCodeAlphabet) != "" {
		return "", false
	}
	return code, true
}
