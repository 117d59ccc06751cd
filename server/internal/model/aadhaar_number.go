package model

import (
	"fmt"
	"io"
	"log/slog"
)

const redactedAadhaarNumber = "[redacted]"

// AadhaarNumber is a full Aadhaar number. It redacts itself when formatted, logged or marshalled.
type AadhaarNumber string

// ParseAadhaarNumber returns input as 12 ASCII digits, or an error for the field "number". It
// accepts separators and the digits of any script.
func ParseAadhaarNumber(input AadhaarNumber) (AadhaarNumber, error) {
	digits, ok := ExtractDigits(string(input))
	if !ok || len(digits) != aadhaarLength {
		return "", NewFieldError("number", "must have 12 digits")
	}
	if !isValidAadhaarNumber(digits) {
		return "", NewFieldError("number", "is not a valid Aadhaar number")
	}
	return AadhaarNumber(digits), nil
}

// Last4 returns the only digits of a parsed number that may be stored.
func (n AadhaarNumber) Last4() string { return string(n[maskedAadhaarDigitCount:]) }

// String implements fmt.Stringer.
func (AadhaarNumber) String() string { return redactedAadhaarNumber }

// Format implements fmt.Formatter. Without it, a verb such as %d prints the underlying string.
func (AadhaarNumber) Format(state fmt.State, _ rune) {
	_, _ = io.WriteString(state, redactedAadhaarNumber)
}

// LogValue implements slog.LogValuer.
func (AadhaarNumber) LogValue() slog.Value { return slog.StringValue(redactedAadhaarNumber) }

// MarshalText implements encoding.TextMarshaler.
func (AadhaarNumber) MarshalText() ([]byte, error) { return []byte(redactedAadhaarNumber), nil }
