package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestSaveEmployerUpdatesTheEmployerOfAPhoneNumberInAnyFormat(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first := apitest.Decode[contract.Employer](f.partner.Post("/partner/employers", apitest.Object{"phone": "9876543210", "name": "Old Name"}))

	second := apitest.Decode[contract.Employer](f.partner.Post("/partner/employers", apitest.Object{"phone": "+91 ९८७६५ 43210", "name": " New  Name "}))

	assert.Equal(t, contract.Employer{ID: first.ID, Name: "New Name"}, second)
}

func TestSaveEmployerChangesVerifiedOnlyWhenItIsGiven(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	saveVerified := func(input apitest.Object) bool {
		input["phone"], input["name"] = "9876543210", "Test Builders"
		return apitest.Decode[contract.Employer](f.partner.Post("/partner/employers", input)).Verified
	}

	assert.True(t, saveVerified(apitest.Object{"verified": true}))
	assert.True(t, saveVerified(apitest.Object{}))
	assert.False(t, saveVerified(apitest.Object{"verified": false}))
}

func TestSaveEmployerNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.Post("/partner/employers", apitest.Object{"phone": "12345", "name": "Test Builders"}).RequireFieldError("phone")
	f.partner.Post("/partner/employers", apitest.Object{"phone": "9876543210", "name": "  "}).RequireFieldError("name")
}

func TestPartnerCannotRegisterAWorkersNumber(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.Post("/partner/employers", apitest.Object{"phone": f.worker.Phone, "name": "Test"}).RequireError(model.ErrOtherApp)
	f.partner.Post("/partner/professionals", apitest.Object{"phone": f.worker.Phone}).RequireError(model.ErrOtherApp)
}

func TestSaveProfessionalIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	input := apitest.Object{"phone": f.NewPhone()}

	first := apitest.Decode[contract.Professional](f.partner.Post("/partner/professionals", input))

	assert.Equal(t, first, apitest.Decode[contract.Professional](f.partner.Post("/partner/professionals", input)))
}

func TestSaveProfessionalReservesTheNumber(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	phone := f.NewPhone()
	f.partner.Post("/partner/professionals", apitest.Object{"phone": phone}).RequireStatus(http.StatusOK)

	_, err := f.Store.CreateSession(t.Context(), phone, nil)

	assert.ErrorIs(t, err, model.ErrOtherApp)
}
