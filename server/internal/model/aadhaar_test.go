package model_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"log/slog"
	"os"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/propertytest"
)

const validAadhaarNumber = "999941057058"

// aadhaarCases is shared with the app's tests of src/utils/aadhaar.ts.
type aadhaarCases struct {
	Numbers []struct {
		Name, Input string
		Valid       bool
	}
	Masking []struct{ Name, Input, Expected string }
}

func readAadhaarCases(t testing.TB) aadhaarCases {
	content, err := os.ReadFile("testdata/aadhaar_cases.json")
	require.NoError(t, err)
	var cases aadhaarCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func TestParseAadhaarNumber(t *testing.T) {
	for _, test := range readAadhaarCases(t).Numbers {
		t.Run(test.Name, func(t *testing.T) {
			_, err := model.ParseAadhaarNumber(model.AadhaarNumber(test.Input))
			assert.Equal(t, test.Valid, err == nil)
		})
	}
}

func TestParseAadhaarNumberRefusesEverySingleDigitError(t *testing.T) {
	for index := range len(validAadhaarNumber) {
		for offset := byte(1); offset < 10; offset++ {
			digits := []byte(validAadhaarNumber)
			digits[index] = '0' + (digits[index]-'0'+offset)%10
			_, err := model.ParseAadhaarNumber(model.AadhaarNumber(digits))
			assert.Error(t, err, string(digits))
		}
	}
}

func TestMaskAadhaarNumbers(t *testing.T) {
	for _, test := range readAadhaarCases(t).Masking {
		t.Run(test.Name, func(t *testing.T) {
			assert.Equal(t, test.Expected, model.MaskAadhaarNumbers(test.Input))
		})
	}
}

func TestMaskAadhaarNumbersRemovesANumberFromAnySurroundingText(t *testing.T) {
	surroundingText := rapid.StringOf(rapid.SampledFrom([]rune("0129४ -+aक")))
	propertytest.Check(t, func(t *rapid.T) {
		text := surroundingText.Draw(t, "prefix") + validAadhaarNumber + surroundingText.Draw(t, "suffix")
		assert.NotContains(t, model.MaskAadhaarNumbers(text), validAadhaarNumber)
	})
}

func TestAadhaarNumberRedactsItself(t *testing.T) {
	number := model.AadhaarNumber(validAadhaarNumber)
	request := struct{ Number model.AadhaarNumber }{number}
	var output bytes.Buffer

	for _, verb := range []string{"%s", "%v", "%+v", "%#v", "%q", "%d"} {
		fmt.Fprintf(&output, verb, request)
	}
	require.NoError(t, json.NewEncoder(&output).Encode(request))
	slog.New(slog.NewJSONHandler(&output, nil)).Info("start", "number", number, "request", request)

	assert.NotContains(t, output.String(), validAadhaarNumber)
}

func FuzzParseAadhaarNumber(f *testing.F) {
	for _, test := range readAadhaarCases(f).Numbers {
		f.Add(test.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		number, err := model.ParseAadhaarNumber(model.AadhaarNumber(input))
		if err != nil {
			require.ErrorIs(t, err, model.ErrInvalidRequest)
			return
		}
		require.Regexp(t, `^[2-9][0-9]{11}$`, string(number))
		require.NotEqual(t, input, model.MaskAadhaarNumbers(input), "an accepted number must be masked in free text")
	})
}

func FuzzMaskAadhaarNumbers(f *testing.F) {
	for _, test := range readAadhaarCases(f).Masking {
		f.Add(test.Input)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.Equal(t, utf8.RuneCountInString(text), utf8.RuneCountInString(model.MaskAadhaarNumbers(text)))
	})
}
