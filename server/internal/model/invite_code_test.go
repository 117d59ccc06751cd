package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/model"
)

func TestNewInviteCodeHasNoAmbiguousCharacter(t *testing.T) {
	for range 200 {
		assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, model.NewInviteCode())
	}
}

func TestParseInviteCodeAcceptsCodesAsTypedOrPasted(t *testing.T) {
	for _, input := range []string{
		"ABCD2345", "abcd2345", " abcd-2345 ", "ABCD २३४५",
		"https://rozkaam.example/invite/abcd2345?lang=hi", "Join me: https://rozkaam.example/invite/ABCD2345 today",
	} {
		code, ok := model.ParseInviteCode(input)

		assert.True(t, ok, input)
		assert.Equal(t, "ABCD2345", code, input)
	}
}

func TestParseInviteCodeRefusesOtherText(t *testing.T) {
	for _, input := range []string{"", "ABCD234", "ABCD23456", "ABC<2345", "ABCO2345", "https://rozkaam.example/invite/"} {
		_, ok := model.ParseInviteCode(input)

		assert.False(t, ok, input)
	}
}
