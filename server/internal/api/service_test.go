package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestServiceInfoReturnsTheOperatorSettings(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, rewardReferralsWith50Rupees)

	assert.Equal(t, contract.ServiceInfo{
		SupportPhone:         s.Options.Config.SupportPhone,
		SupportEmail:         s.Options.Config.SupportEmail,
		PrivacyURL:           "https://rozkaam.example/privacy",
		ReferralRewardRupees: 50,
	}, apitest.Decode[contract.ServiceInfo](s.Anonymous().Get("/service-info")))
}

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	s.Anonymous().Get("/readyz").RequireStatus(200)

	s.Store.Close()

	s.Anonymous().Get("/readyz").RequireError(model.ErrServiceUnavailable)
	s.Anonymous().Get("/healthz").RequireStatus(200)
}
