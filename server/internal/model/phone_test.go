package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

var phonesByInput = map[string]string{
	"9876543210":                  "+919876543210",
	"+91 98765 43210":             "+919876543210",
	"098765 43210":                "+919876543210",
	"919876543210":                "+919876543210",
	"0091-98765-43210":            "+919876543210",
	"(+91) 98765.43210":           "+919876543210",
	"+91 (0) 98765 43210":         "+919876543210",
	"९८७६५४३२१०":                  "+919876543210",
	"+৯১ ৯৮৭৬৫ ৪৩২১০":             "+919876543210",
	"\u202a+91 98765 43210\u202c": "+919876543210",
	"98765\u00a043210\n":          "+919876543210",
	"9123456789":                  "+919123456789",
	"6123456789":                  "+916123456789",
}

var causesByInvalidPhone = map[string]string{
	"2123456789":      "must start with 6, 7, 8 or 9",
	"98765432101":     "must have 10 digits",
	"987654321":       "must have 10 digits",
	"":                "must have 10 digits",
	"+91 98765 432":   "must have 10 digits",
	"+1 987 654 3210": "must have 10 digits",
	"98765x43210":     "only digits and separators",
	"98765+43210":     "only digits and separators",
}

func TestParsePhoneAcceptsNumbersAsTyped(t *testing.T) {
	for input, expected := range phonesByInput {
		phone, err := model.ParsePhone("phone", input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, phone, input)
	}
}

func TestParsePhoneNamesTheCauseOfARefusal(t *testing.T) {
	for input, cause := range causesByInvalidPhone {
		_, err := model.ParsePhone("phone", input)

		assert.ErrorContains(t, err, cause, input)
	}
}

func FuzzParsePhone(f *testing.F) {
	for input := range phonesByInput {
		f.Add(input)
	}
	for input := range causesByInvalidPhone {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		phone, err := model.ParsePhone("phone", input)
		if err != nil {
			require.ErrorIs(t, err, model.ErrInvalidRequest)
			return
		}
		require.Regexp(t, `^\+91[6-9][0-9]{9}$`, phone)
		reparsed, err := model.ParsePhone("phone", phone)
		require.NoError(t, err)
		require.Equal(t, phone, reparsed)
	})
}
