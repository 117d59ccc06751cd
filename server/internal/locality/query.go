package locality

import (
	"slices"
	"strings"

	"rozkaam/server/internal/model"
)

const (
	pincodeLength = 6
	// sortingDistrictLength is the number of leading PIN code digits that name a sorting district.
	sortingDistrictLength = 3
	maxAreaWordCount      = 3
	leadingAreaPenalty    = 0.15
)

// query is a parsed search text.
type query struct {
	words []string
	// pincode is a whole PIN code, or the first digits of one when words is empty.
	pincode string
}

// qualifiedName is one reading of a query as a name and the area that contains it.
type qualifiedName struct {
	name model.LocalityTerm
	area model.LocalityTerm
	// penalty is subtracted from the scores of a less usual reading.
	penalty float64
}

func parseQuery(text string) query {
	words := splitWords(text)
	if joined := strings.Join(words, ""); isNumber(joined) {
		return query{pincode: joined}
	}
	index := slices.IndexFunc(words, func(word string) bool {
		return len(word) == pincodeLength && isNumber(word)
	})
	if index < 0 {
		return query{words: words}
	}
	pincode := words[index]
	return query{words: slices.Delete(words, index, index+1), pincode: pincode}
}

// listQualifiedNames reads the last words as the area ("Danapur Patna"), then the first word
// ("Noida Sector 62").
func (q query) listQualifiedNames() []qualifiedName {
	var readings []qualifiedName
	for index := max(1, len(q.words)-maxAreaWordCount); index < len(q.words); index++ {
		area := q.words[index:]
		// "East Delhi" is searched as "Delhi".
		for len(area) > 1 && isDirection(area[0]) {
			area = area[1:]
		}
		readings = append(readings, qualifiedName{name: newTerm(q.words[:index], 0), area: newTerm(area, 0)})
	}
	if len(q.words) > 1 {
		readings = append(readings,
			qualifiedName{name: newTerm(q.words[1:], 0), area: newTerm(q.words[:1], 0), penalty: leadingAreaPenalty})
	}
	return readings
}

func isNumber(text string) bool {
	return text != "" && strings.Trim(text, "0123456789") == ""
}
