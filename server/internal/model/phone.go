package model

import (
	"slices"
	"strings"
)

const nationalNumberLength = 10

var (
	domesticPrefixes      = []string{"", "0", "91", "091", "910", "0091"}
	internationalPrefixes = []string{"91", "910"}
)

// ParsePhone returns an Indian mobile number in E.164 format, or an error for field. It accepts a
// country or trunk prefix, separators and the digits of any script.
func ParsePhone(field, text string) (string, error) {
	prefixes := domesticPrefixes
	if beforePlus, afterPlus, hasPlus := strings.Cut(text, "+"); hasPlus {
		if strings.TrimFunc(beforePlus, isDigitSeparator) == "" {
			text, prefixes = afterPlus, internationalPrefixes
		}
	}
	digits, ok := ExtractDigits(text)
	if !ok {
		return "", NewFieldError(field, "must contain only digits and separators")
	}
	prefixLength := len(digits) - nationalNumberLength
	if prefixLength < 0 || !slices.Contains(prefixes, digits[:prefixLength]) {
		return "", NewFieldError(field, "must have 10 digits after an optional +91 or 0")
	}
	nationalNumber := digits[prefixLength:]
	if nationalNumber[0] < '6' {
		return "", NewFieldError(field, "must start with 6, 7, 8 or 9")
	}
	return "+91" + nationalNumber, nil
}
