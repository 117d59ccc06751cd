package locality

import (
	"context"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// pincodeScore ranks the offices of a typed PIN code below an exact match of a name typed with
// it, unless the office has that name.
const pincodeScore = 0.7

// searchPincode finds the offices whose PIN code starts with digits. When there are none, it drops
// final digits, down to the sorting district, whose main towns are built in.
func searchPincode(
	ctx context.Context, database *store.Store, digits string, name model.LocalityTerm,
) ([]candidate, error) {
	if len(digits) > pincodeLength {
		return nil, nil
	}
	var matches []model.LocalityMatch
	for length := len(digits); length >= sortingDistrictLength && len(matches) == 0; length-- {
		var err error
		matches, err = database.FindLocalityMatches(ctx, model.LocalityLookup{Prefix: pincodeKeyPrefix + digits[:length]})
		if err != nil {
			return nil, err
		}
	}

	candidates := make([]candidate, len(matches))
	for index, match := range matches {
		score := pincodeScore + match.Weight
		if name.Key != "" {
			score += measureSimilarity(name, newTerm(splitWords(match.Name), 0)) / 2
		}
		candidates[index] = candidate{Locality: match.Locality, score: score}
	}
	return candidates, nil
}
