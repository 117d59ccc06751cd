package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/propertytest"
)

func TestCleanTextCollapsesWhitespace(t *testing.T) {
	assert.Equal(t, "राम कुमार", model.CleanText(" राम \u200b\n\u00a0कुमार\t"))
}

func TestCleanTextComposesToNFC(t *testing.T) {
	assert.Equal(t, model.CleanText("मज\u093cदूर"), model.CleanText("म\u095bदूर"))
}

func TestCleanTextKeepsJoinersAndMarkup(t *testing.T) {
	for _, text := range []string{"क्\u200dष", "<b>D'Souza & Sons</b>"} {
		assert.Equal(t, text, model.CleanText(text))
	}
}

func TestCleanTextDropsControlCharacters(t *testing.T) {
	assert.Equal(t, "name", model.CleanText("na\x1b\u202eme"))
}

func TestCleanMultilineTextKeepsLineBreaks(t *testing.T) {
	assert.Equal(t, "first\n\nsecond", model.CleanMultilineText("first\r\n\r\nsecond\r\n"))
}

func TestCleanRequiredTextRefusesTextWithoutAVisibleCharacter(t *testing.T) {
	for _, text := range []string{"", " \t\n", "\u200b", "\u200d", "\u3164"} {
		_, err := model.CleanRequiredText("name", text)

		assert.ErrorContains(t, err, "name: must not be blank", "%q", text)
	}
}

func TestCleanTextIsIdempotent(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		cleaned := model.CleanText(rapid.String().Draw(t, "text"))

		assert.Equal(t, cleaned, model.CleanText(cleaned))
	})
}
