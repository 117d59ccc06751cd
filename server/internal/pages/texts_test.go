package pages

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

var english, hindi = translations[model.LanguageEnglish], translations[model.LanguageHindi]

func TestBothLanguagesHaveTheSameTextKeys(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(english.Text)), slices.Sorted(maps.Keys(hindi.Text)))
}

func TestBothPrivacyNoticesHaveTheSameStructure(t *testing.T) {
	require.Len(t, hindi.Privacy.Sections, len(english.Privacy.Sections))
	for index, section := range english.Privacy.Sections {
		assert.Equal(t, section.ID, hindi.Privacy.Sections[index].ID)
		assert.Len(t, hindi.Privacy.Sections[index].Points, len(section.Points), section.ID)
	}
}
