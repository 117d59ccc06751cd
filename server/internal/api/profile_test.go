package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func sendProfile(worker apitest.Worker, overrides apitest.Object) apitest.Response {
	return worker.Post("/profile", apitest.NewProfileInput(overrides))
}

func getStoredProfile(worker apitest.Worker) contract.Profile {
	return apitest.Decode[contract.Profile](worker.Get("/profile"))
}

func markAllProfilesVerified(s *apitest.Server) {
	s.Exec(`UPDATE worker_profiles SET aadhaar_verified = true, aadhaar_last4 = '7058',
		aadhaar_reference = 'reference', aadhaar_consented_at = now(), verified_at = now()`)
}

func TestSavedProfileIsReturnedByGet(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.SignIn(s.NewPhone())

	saved := apitest.Decode[contract.Profile](sendProfile(worker, apitest.Object{"name": "राम कुमार", "lat": 28.123456789}))

	assert.Equal(t, contract.Profile{
		UserID: worker.ID, Phone: worker.Phone, Name: "राम कुमार", Trade: contract.TradeMason, ExperienceYears: 5,
		ExpectedWage: 800, Lat: 28.123456789, Lng: apitest.Home.Lng, Locality: "Laxmi Nagar", InviteCode: saved.InviteCode,
	}, saved)
	assert.Equal(t, saved, getStoredProfile(worker))
}

func TestProfileEditStoresZeroExperience(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker(apitest.Object{"experienceYears": 5})

	sendProfile(worker, apitest.Object{"experienceYears": 0}).RequireStatus(200)

	assert.Zero(t, getStoredProfile(worker).ExperienceYears)
}

func TestProfileEditClearsTheOtherTrade(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker(apitest.Object{"trade": "other", "tradeOther": "Gardener"})
	assert.Equal(t, new("Gardener"), getStoredProfile(worker).TradeOther)

	sendProfile(worker, apitest.Object{"trade": "painter", "tradeOther": "Gardener"}).RequireStatus(200)

	assert.Nil(t, getStoredProfile(worker).TradeOther)
}

func TestProfileEditKeepsTheInviteCode(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker()
	inviteCode := getStoredProfile(worker).InviteCode

	sendProfile(worker, apitest.Object{"name": "Another Name"}).RequireStatus(200)

	assert.Equal(t, inviteCode, getStoredProfile(worker).InviteCode)
}

func TestNameChangeClearsTheVerification(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()
	markAllProfilesVerified(s)

	sendProfile(worker, apitest.Object{"name": "Another Name"}).RequireStatus(200)

	assert.False(t, getStoredProfile(worker).AadhaarVerified)
	assert.Equal(t, 1, s.CountRows(
		"worker_profiles WHERE num_nonnulls(aadhaar_last4, aadhaar_reference, aadhaar_consented_at, verified_at) = 0"))
}

func TestEditOfOtherFieldsOrOfSpacingKeepsTheVerification(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker(apitest.Object{"name": "Test Worker"})
	markAllProfilesVerified(s)

	sendProfile(worker, apitest.Object{"name": " Test  Worker ", "expectedWage": 950}).RequireStatus(200)

	assert.True(t, getStoredProfile(worker).AadhaarVerified)
}

func TestProfileTextHasAadhaarNumbersMasked(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)

	s.NewWorker(apitest.Object{
		"name": "999941057058", "locality": "9999 4105 7058", "trade": "other", "tradeOther": "९९९९४१०५७०५८",
	})

	assert.NotRegexp(t, "4105|४१०५", apitest.QueryValue[string](s, "SELECT name || locality || trade_other FROM worker_profiles"))
}

func TestInvalidProfileNamesTheFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.SignIn(s.NewPhone())

	for _, test := range []struct {
		field     string
		overrides apitest.Object
	}{
		{"name", apitest.Object{"name": " \u200b "}},
		{"locality", apitest.Object{"locality": "\t"}},
		{"tradeOther", apitest.Object{"trade": "other"}},
		{"tradeOther", apitest.Object{"trade": "other", "tradeOther": " "}},
		{"experienceYears", apitest.Object{"experienceYears": 61}},
		{"expectedWage", apitest.Object{"expectedWage": 99}},
		{"lat", apitest.Object{"lat": 0, "lng": 0}},
	} {
		sendProfile(worker, test.overrides).RequireFieldError(test.field)
	}

	worker.Get("/profile").RequireError(model.ErrNotFound)
	assert.Zero(t, s.CountRows("wallet_transactions"))
}
