package model

import (
	"strings"
	"unicode"
)

const codeLength = 6

// NormalizeDigits replaces the decimal digits of every script with ASCII digits, rune for rune.
func NormalizeDigits(text string) string {
	return strings.Map(normalizeDigit, text)
}

// ExtractDigits returns the digits of text in ASCII, without separators. ok is false when text
// holds anything other than digits and separators.
func ExtractDigits(text string) (digits string, ok bool) {
	var builder strings.Builder
	for _, r := range text {
		switch {
		case unicode.IsDigit(r):
			builder.WriteRune(normalizeDigit(r))
		case !isDigitSeparator(r):
			return "", false
		}
	}
	return builder.String(), true
}

// ParseCode returns the six ASCII digits of a one-time code, or an error for the field "code".
func ParseCode(text string) (string, error) {
	digits, ok := ExtractDigits(text)
	if !ok || len(digits) != codeLength {
		return "", NewFieldError("code", "must have 6 digits")
	}
	return digits, nil
}

// isDigitSeparator includes format characters, which a contacts app puts around a copied number.
func isDigitSeparator(r rune) bool {
	return unicode.In(r, unicode.White_Space, unicode.Dash, unicode.Cf) || strings.ContainsRune("().", r)
}

// normalizeDigit relies on Unicode encoding digits in contiguous runs of ten that start at zero.
func normalizeDigit(r rune) rune {
	if r <= unicode.MaxASCII || !unicode.IsDigit(r) {
		return r
	}
	first := r
	for unicode.IsDigit(first - 1) {
		first--
	}
	return '0' + (r-first)%10
}
