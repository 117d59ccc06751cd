package model

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CleanText prepares one line of free text for storage: NFC, single spaces, no control
// characters, and Aadhaar numbers masked. Text without a visible character becomes empty.
func CleanText(text string) string {
	return CleanMultilineText(strings.Join(strings.Fields(strings.Map(dropControlCharacter, text)), " "))
}

// CleanMultilineText is CleanText for text that keeps its line breaks and inner spacing.
func CleanMultilineText(text string) string {
	text = norm.NFC.String(strings.TrimSpace(strings.Map(dropControlCharacter, text)))
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	return MaskAadhaarNumbers(text)
}

// CleanRequiredText returns CleanText(text), or an error for field when the result is empty.
func CleanRequiredText(field, text string) (string, error) {
	cleaned := CleanText(text)
	if cleaned == "" {
		return "", NewFieldError(field, "must not be blank")
	}
	return cleaned, nil
}

// dropControlCharacter keeps the zero-width joiner and non-joiner, which shape Indic text.
func dropControlCharacter(r rune) rune {
	if r == '\n' || r == '\t' || unicode.Is(unicode.Join_Control, r) {
		return r
	}
	if unicode.In(r, unicode.Cc, unicode.Cf) {
		return -1
	}
	return r
}

func isVisible(r rune) bool {
	return unicode.In(r, unicode.L, unicode.N, unicode.P, unicode.S) &&
		!unicode.Is(unicode.Other_Default_Ignorable_Code_Point, r)
}
