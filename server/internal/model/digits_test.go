package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

func TestNormalizeDigitsConvertsEveryScript(t *testing.T) {
	for _, digits := range []string{"०१२३४५६७८९", "০১২৩৪৫৬৭৮৯", "௦௧௨௩௪௫௬௭௮௯", "۰۱۲۳۴۵۶۷۸۹", "０１２３４５６７８９", "𝟘𝟙𝟚𝟛𝟜𝟝𝟞𝟟𝟠𝟡"} {
		assert.Equal(t, "गली 0123456789", model.NormalizeDigits("गली "+digits))
	}
}

func TestParseCodeAcceptsCodesAsTyped(t *testing.T) {
	for input, expected := range map[string]string{"012345": "012345", "123 456": "123456", "१२३४५६": "123456"} {
		code, err := model.ParseCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, code)
	}
}

func TestParseCodeRefusesAnythingButSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "12345a6"} {
		_, err := model.ParseCode(input)

		assert.ErrorIs(t, err, model.ErrInvalidRequest, input)
	}
}
