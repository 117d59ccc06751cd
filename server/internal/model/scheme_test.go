package model

import (
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func findScheme(schemes []Scheme, id string) Scheme {
	return schemes[slices.IndexFunc(schemes, func(scheme Scheme) bool { return scheme.ID == id })]
}

func TestEverySchemeURLIsOnAGovernmentHost(t *testing.T) {
	states := []string{""}
	for state := range labourCardURLs {
		states = append(states, state)
	}
	for _, state := range states {
		for _, scheme := range ListSchemes(WorkerProfile{}, state) {
			officialURL, err := url.Parse(scheme.OfficialURL)
			require.NoError(t, err)
			assert.Equal(t, "https", officialURL.Scheme)
			assert.Regexp(t, `\.(gov|nic)\.in$`, officialURL.Host)
		}
	}
}

func TestIncomeHintsChangeAtTheDailyCeiling(t *testing.T) {
	for id, ceiling := range map[string]int{"pm_sym": 576, "esic": 807, "provident_fund": 961} {
		assert.True(t, findScheme(ListSchemes(WorkerProfile{ExpectedWage: ceiling}, ""), id).MayQualify, id)
		assert.False(t, findScheme(ListSchemes(WorkerProfile{ExpectedWage: ceiling + 1}, ""), id).MayQualify, id)
	}
}

func TestLabourCardHintRequiresAConstructionTrade(t *testing.T) {
	assert.True(t, findScheme(ListSchemes(WorkerProfile{Trade: TradeMason}, ""), "labour_card").MayQualify)
	assert.False(t, findScheme(ListSchemes(WorkerProfile{Trade: TradeDriver}, ""), "labour_card").MayQualify)
}

func TestHintsReorderSchemesWithoutHidingAny(t *testing.T) {
	schemes := ListSchemes(WorkerProfile{Trade: TradeDriver, ExpectedWage: 500}, "")

	require.Len(t, schemes, 11)
	assert.Equal(t, "labour_card", schemes[10].ID)
}
