// Package phonetic compares Indian names across Latin and Devanagari spellings.
package phonetic

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Romanize returns text in lower case, with Devanagari letters transliterated to ASCII and with
// accents, apostrophes and invisible format characters removed. Other characters are unchanged.
func Romanize(text string) string {
	return strings.Map(func(letter rune) rune {
		if unicode.In(letter, unicode.Mn, unicode.Cf) || letter == '\'' || letter == '’' {
			return -1
		}
		return unicode.ToLower(letter)
	}, transliterateDevanagari(norm.NFD.String(text)))
}
