// Package locality finds towns, neighbourhoods and villages by name or PIN code, and reads the
// data sets that hold them.
package locality

import (
	"context"
	"slices"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/phonetic"
	"rozkaam/server/internal/store"
)

const (
	maxNameResultCount = 10
	// maxPincodeResultCount lets a worker who can only type digits choose among a PIN code's villages.
	maxPincodeResultCount = 30
	minSpellingLength     = 2
	// Keys outside this range of lengths are not looked up with a typing error: shorter ones
	// resemble too many names, and longer ones have too many variants.
	minSimilarKeyLength = 3
	maxSimilarKeyLength = 16
)

// Search returns the localities that best match text, best first. text is a name in Latin or
// Devanagari, optionally with its town or state, or a PIN code in any digit script.
func Search(ctx context.Context, database *store.Store, text string) ([]model.Locality, error) {
	parsed := parseQuery(text)
	name := newTerm(parsed.words, 0)

	candidates, err := searchPincode(ctx, database, parsed.pincode, name)
	if err != nil {
		return nil, err
	}
	if len(name.Spelling) < minSpellingLength {
		return selectBest(candidates, maxPincodeResultCount), nil
	}
	matches, err := database.FindLocalityMatches(ctx, buildNameLookup(name))
	if err != nil {
		return nil, err
	}
	inArea, err := searchQualifiedNames(ctx, database, parsed.listQualifiedNames())
	if err != nil {
		return nil, err
	}
	return selectBest(slices.Concat(candidates, scoreMatches(matches, name), inArea), maxNameResultCount), nil
}

func buildNameLookup(name model.LocalityTerm) model.LocalityLookup {
	lookup := model.LocalityLookup{Keys: []string{name.Key}, Prefix: name.Key}
	if minSimilarKeyLength <= len(name.Key) && len(name.Key) <= maxSimilarKeyLength {
		lookup.SimilarKeys = phonetic.ListSimilarKeys(name.Key)
	}
	return lookup
}
