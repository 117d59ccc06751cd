package locality

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseQueryReadsAPincodeInAnyDigitScript(t *testing.T) {
	for _, text := range []string{"110092", " 110 092 ", "110-092", "११००९२", "১১০ ০৯২", "１１００９２"} {
		assert.Equal(t, query{pincode: "110092"}, parseQuery(text), text)
	}
}

func TestParseQuerySeparatesAPincodeFromAName(t *testing.T) {
	assert.Equal(t, query{words: []string{"sector", "62"}, pincode: "201309"}, parseQuery("Sec-62, 201309"))
}

func FuzzParseQuery(f *testing.F) {
	for _, text := range []string{"Laxmi Nagar, East Delhi", "गुड़गांव", "४०० ०७२", "a 110092 h", "\u094d\u093c\xff\x00", ""} {
		f.Add(text)
	}

	f.Fuzz(func(t *testing.T, text string) {
		parsed := parseQuery(text)

		assert.Regexp(t, `^[0-9]*$`, parsed.pincode)
		lookup := buildNameLookup(newTerm(parsed.words, 0))
		assert.Regexp(t, `^[a-z0-9]*$`, lookup.Prefix+strings.Join(lookup.SimilarKeys, ""))
		for _, reading := range parsed.listQualifiedNames() {
			assert.NotEmpty(t, reading.name.Key)
			assert.NotEmpty(t, reading.area.Key)
		}
	})
}
