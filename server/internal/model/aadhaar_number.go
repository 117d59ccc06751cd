package model

import "log/slog"

const redactedAadhaarNumber = "[redacted]"

// AadhaarNumber is a full Aadhaar number. It redacts itself when formatted, logged or marshalled.
type AadhaarNumber string

// String implements fmt.Stringer.
func (AadhaarNumber) String() string { return redactedAadhaarNumber }

// GoString implements fmt.GoStringer.
func (AadhaarNumber) GoString() string { return redactedAadhaarNumber }

// LogValue implements slog.LogValuer.
func (AadhaarNumber) LogValue() slog.Value { return slog.StringValue(redactedAadhaarNumber) }

// MarshalText implements encoding.TextMarshaler.
func (AadhaarNumber) MarshalText() ([]byte, error) { return []byte(redactedAadhaarNumber), nil }
