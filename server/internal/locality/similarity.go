package locality

import (
	"strings"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/phonetic"
)

// prefixSimilarity is the most that a term can score for starting with the query.
const prefixSimilarity = 0.92

// measureSimilarity compares a typed name with a term and returns a value from 0 to 1.
func measureSimilarity(typed, term model.LocalityTerm) float64 {
	similarity := (phonetic.CompareText(typed.Spelling, term.Spelling) + phonetic.CompareText(typed.Key, term.Key)) / 2
	if !strings.HasPrefix(term.Key, typed.Key) || len(term.Spelling) <= len(typed.Spelling) {
		return similarity
	}
	start := term.Spelling[:len(typed.Spelling)]
	coverage := float64(len(start)) / float64(len(term.Spelling))
	startSimilarity := (phonetic.CompareText(typed.Spelling, start) + 1) / 2
	return max(similarity, startSimilarity*prefixSimilarity-0.08*(1-coverage))
}
