package locality

import (
	"regexp"
	"slices"
	"strings"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/phonetic"
)

var wordPattern = regexp.MustCompile(`[a-z]+|[0-9]+`)

// standardWords expands abbreviations, and gives the English spelling of the loanwords that
// transliteration from Devanagari spells by sound.
var standardWords = map[string]string{
	"sec": "sector", "sect": "sector", "sektar": "sector", "saiktar": "sector",
	"ext": "extension", "extn": "extension",
	"cantt": "cantonment", "kaint": "cantonment",
	"indl": "industrial", "ngr": "nagar", "rd": "road", "rod": "road",
	"siti": "city", "taun": "town", "nyu": "new", "ist": "east", "vest": "west",
}

// splitWords returns the words of text in lower-case ASCII. A run of digits is its own word, and
// letters of scripts other than Latin and Devanagari are dropped.
func splitWords(text string) []string {
	words := wordPattern.FindAllString(phonetic.Romanize(model.NormalizeDigits(text)), -1)
	for index, word := range words {
		if standard, ok := standardWords[word]; ok {
			words[index] = standard
		}
	}
	return words
}

// buildSpelling joins the words of text, so that spacing, case and punctuation do not matter.
func buildSpelling(text string) string {
	return strings.Join(splitWords(text), "")
}

func isDirection(word string) bool {
	return slices.Contains([]string{"north", "south", "east", "west", "central"}, word)
}
