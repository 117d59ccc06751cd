package locality

import (
	"slices"
	"strings"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/phonetic"
)

const (
	alternateNamePenalty = 0.04
	nameSuffixPenalty    = 0.12
	minSuffixWordLength  = 3
	// pincodeKeyPrefix keeps PIN codes apart from names that start with digits.
	pincodeKeyPrefix = "#"
)

func newTerm(words []string, weight float64) model.LocalityTerm {
	spelling := strings.Join(words, "")
	return model.LocalityTerm{Key: phonetic.BuildKey(spelling), Spelling: spelling, Weight: weight}
}

func newPincodeTerm(digits string, weight float64) model.LocalityTerm {
	return model.LocalityTerm{Key: pincodeKeyPrefix + digits, Spelling: digits, Weight: weight}
}

// buildNameTerms returns a term for name, for each alternate name, for name without a final
// direction ("Kurla" finds "Kurla West"), and for each suffix of name that starts at a word
// ("Sector 12" finds "Faridabad Sector 12").
func buildNameTerms(name string, alternateNames []string, weight float64) []model.LocalityTerm {
	var terms []model.LocalityTerm
	addTerm := func(words []string, weight float64) {
		term := newTerm(words, weight)
		isDuplicate := slices.ContainsFunc(terms, func(other model.LocalityTerm) bool {
			return other.Spelling == term.Spelling
		})
		if term.Key != "" && !isDuplicate {
			terms = append(terms, term)
		}
	}

	words := splitWords(name)
	addTerm(words, weight)
	for _, alternateName := range alternateNames {
		addTerm(splitWords(alternateName), weight-alternateNamePenalty)
	}
	if len(words) > 1 && isDirection(words[len(words)-1]) {
		addTerm(words[:len(words)-1], weight-alternateNamePenalty)
	}
	for index := 1; index < len(words); index++ {
		if len(words[index]) >= minSuffixWordLength && !isDirection(words[index]) {
			addTerm(words[index:], weight-nameSuffixPenalty)
		}
	}
	return terms
}
