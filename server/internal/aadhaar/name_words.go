package aadhaar

import (
	"regexp"
	"slices"
	"strings"

	"rozkaam/server/internal/phonetic"
)

var wordPattern = regexp.MustCompile(`[a-z]+`)

var honorifics = []string{"mr", "mrs", "ms", "shri", "shree", "sri", "smt", "shrimati", "ji"}

// standardSpellings holds abbreviations, and spellings that differ from the sound.
var standardSpellings = map[string]string{
	"md": "mohammad", "mo": "mohammad", "mohd": "mohammad", "sk": "sheikh", "shaikh": "sheikh",
	"kr": "kumar", "pd": "prasad", "sinh": "singh", "chand": "chandra",
}

// irregularLetters holds the Gurmukhi, Bengali and Malayalam letters that have no Devanagari letter
// at the same offset.
var irregularLetters = strings.NewReplacer(
	"ੰ", "ं", "ੱ", "", "ৎ", "त्", "ൺ", "ण्", "ൻ", "न्", "ർ", "र्", "ൽ", "ल्", "ൾ", "ल्",
)

// splitName returns the words of name in lower-case ASCII, without honorifics.
func splitName(name string) []string {
	latin := phonetic.Romanize(strings.Map(convertToDevanagari, irregularLetters.Replace(name)))
	words := wordPattern.FindAllString(latin, -1)
	for index, word := range words {
		if standard, ok := standardSpellings[word]; ok {
			words[index] = standard
		}
	}
	return slices.DeleteFunc(words, func(word string) bool { return slices.Contains(honorifics, word) })
}

// convertToDevanagari relies on the Unicode blocks from Bengali to Malayalam sharing Devanagari's
// layout.
func convertToDevanagari(letter rune) rune {
	const devanagariStart, malayalamEnd, blockSize = 0x0900, 0x0D7F, 0x80
	if letter < devanagariStart || letter > malayalamEnd {
		return letter
	}
	return devanagariStart + letter%blockSize
}

// shortVowelFolder gives a second reading of "e", which also spells the inherent vowel: Verma, Ahmed.
var shortVowelFolder = strings.NewReplacer("ee", "i", "e", "a")

// soundsAlike reports whether two words are spellings of one name.
func soundsAlike(first, second string) bool {
	return phonetic.BuildKey(first) == phonetic.BuildKey(second) ||
		phonetic.BuildKey(shortVowelFolder.Replace(first)) == phonetic.BuildKey(shortVowelFolder.Replace(second))
}

// isInitialOf reports whether initial is the single first letter of word.
func isInitialOf(initial, word string) bool {
	return len(initial) == 1 && initial[0] == word[0]
}
