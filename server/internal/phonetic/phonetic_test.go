package phonetic_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rozkaam/server/internal/phonetic"
	"rozkaam/server/internal/propertytest"
)

func TestRomanize(t *testing.T) {
	for input, expected := range map[string]string{
		"लक्ष्मी नगर":    "lakshmi nagar",
		"लखनऊ":           "lakhanau",
		"गुड़गांव":       "gurgaon",
		"\u095bीरकपुर":   "zirakapur",
		"ज\u093cीरकपुर":  "zirakapur",
		"लक्\u200dष्मी":  "lakshmi",
		"Rāmpur D'Souza": "rampur dsouza",
	} {
		assert.Equal(t, expected, phonetic.Romanize(input), input)
	}
}

func TestBuildKeyMergesSpellingsOfOneName(t *testing.T) {
	for first, second := range map[string]string{
		"laxmi": "lakshmi", "sitapur": "seetapur", "vasant": "basant", "kollam": "kolam",
		"firozabad": "phirojabad", "mumbai": "munbai", "jaipur": "jayapur", "calicut": "kalikut",
	} {
		assert.Equal(t, phonetic.BuildKey(first), phonetic.BuildKey(second), first)
	}
}

func TestBuildKeyKeepsRepeatedDigits(t *testing.T) {
	assert.NotEqual(t, phonetic.BuildKey("sector1"), phonetic.BuildKey("sector11"))
}

func TestListSimilarKeysCoversEachKindOfEdit(t *testing.T) {
	assert.Subset(t, phonetic.ListSimilarKeys("ptn"), []string{"pn", "ptin", "pdn", "pnt"})
}

func TestListSimilarKeysKeepsDigits(t *testing.T) {
	assert.NotContains(t, phonetic.ListSimilarKeys("siktur62"), "siktur6")
}

func TestCompareTextCountsEdits(t *testing.T) {
	assert.InDelta(t, 1-3.0/7, phonetic.CompareText("kitten", "sitting"), 1e-9)
}

func TestCompareTextIsSymmetric(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-d]{0,8}`)
		first, second := word.Draw(t, "first"), word.Draw(t, "second")
		assert.Equal(t, phonetic.CompareText(first, second), phonetic.CompareText(second, first))
	})
}
