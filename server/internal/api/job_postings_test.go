package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestPostedJobIsListedForANearbyWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	job := apitest.Decode[contract.PartnerJob](f.partner.Post("/partner/jobs", f.newJobInput(nil)))

	assert.Equal(t, contract.JobStatusOpen, job.Status)
	assert.Contains(t, listNearbyJobIDs(f.worker, ""), job.ID)
}

func TestPostedJobAlertsANearbyWorker(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.Post("/partner/jobs", f.newJobInput(nil)).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.countNotifications(model.NotificationJobAlert))
}

func TestCreateJobCleansItsTextAndPhoneNumber(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	input := f.newJobInput(apitest.Object{"title": " Wall \n work ", "description": "ID 9999 4105 7058", "contactPhone": "098765 43210"})

	job := apitest.Decode[contract.PartnerJob](f.partner.Post("/partner/jobs", input))

	assert.Equal(t, "Wall work", job.Title)
	assert.NotContains(t, job.Description, "4105")
	assert.Equal(t, new("+919876543210"), job.ContactPhone)
}

func TestCreateJobNamesTheInvalidFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	cases := []struct {
		field string
		value any
	}{
		{"employerId", uuid.New()},
		{"employerId", f.worker.ID},
		{"title", " "},
		{"locality", "\u200b"},
		{"siteAddress", " "},
		{"contactPhone", "12345"},
		{"startDate", "2027-01-05"},
		{"startDate", "2028-01-12"},
	}

	for _, testCase := range cases {
		f.partner.Post("/partner/jobs", f.newJobInput(apitest.Object{testCase.field: testCase.value})).RequireFieldError(testCase.field)
	}

	assert.Zero(t, f.CountRows("jobs WHERE id <> $1", f.job.ID))
}

func TestCreateJobAcceptsAJobThatEndsToday(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.Post("/partner/jobs", f.newJobInput(apitest.Object{"startDate": "2027-01-06"})).RequireStatus(http.StatusOK)
}

func TestRetriedJobCreationReturnsTheFirstJobAfterItHasEnded(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	partner := f.partner.WithHeader("Idempotency-Key", "post-1")
	first := apitest.Decode[contract.PartnerJob](partner.Post("/partner/jobs", f.newJobInput(nil)))
	f.advanceDays(10)

	second := apitest.Decode[contract.PartnerJob](partner.Post("/partner/jobs", f.newJobInput(nil)))

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, contract.JobStatusClosed, second.Status)
}

func TestIdempotencyKeyWithOtherJobContentIsAConflict(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	partner := f.partner.WithHeader("Idempotency-Key", "post-1")
	partner.Post("/partner/jobs", f.newJobInput(nil)).RequireStatus(http.StatusOK)

	partner.Post("/partner/jobs", f.newJobInput(apitest.Object{"dailyWage": 951})).RequireError(model.ErrIdempotencyConflict)
}

func TestDifferentIdempotencyKeysPostTheSameContentTwice(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	for _, key := range []string{"post-1", "post-2"} {
		f.partner.WithHeader("Idempotency-Key", key).Post("/partner/jobs", f.newJobInput(nil)).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 2, f.CountRows("jobs WHERE title = 'Plastering'"))
}

func TestIdempotencyKeyIsScopedToTheEmployer(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	partner := f.partner.WithHeader("Idempotency-Key", "post-1")

	partner.Post("/partner/jobs", f.newJobInput(nil)).RequireStatus(http.StatusOK)
	partner.Post("/partner/jobs", f.newJobInput(apitest.Object{"employerId": f.NewEmployer().ID})).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, f.CountRows("jobs WHERE title = 'Plastering'"))
}

func TestContentOfAFilledJobCanBePostedAgain(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first := apitest.Decode[contract.PartnerJob](f.partner.Post("/partner/jobs", f.newJobInput(nil)))
	f.partner.Patch("/partner/jobs/"+first.ID.String(), apitest.Object{"status": "filled"}).RequireStatus(http.StatusOK)

	second := apitest.Decode[contract.PartnerJob](f.partner.Post("/partner/jobs", f.newJobInput(nil)))

	assert.NotEqual(t, first.ID, second.ID)
}

func TestParallelRetriesPostOneJob(t *testing.T) {
	t.Parallel()
	for _, idempotencyKey := range []string{"", "post-1"} {
		f := newHiringFixture(t)
		if idempotencyKey != "" {
			f.partner = f.partner.WithHeader("Idempotency-Key", idempotencyKey)
		}

		responses := apitest.SendParallel(20, func(int) apitest.Response { return f.partner.Post("/partner/jobs", f.newJobInput(nil)) })

		assert.Equal(t, map[int]int{http.StatusOK: 20}, apitest.CountByStatus(responses))
		assert.Equal(t, 1, f.CountRows("jobs WHERE title = 'Plastering'"), "key %q", idempotencyKey)
	}
}

func TestIdempotencyKeyMustBeValidText(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.partner.WithHeader("Idempotency-Key", "post-\xff").Post("/partner/jobs", f.newJobInput(nil)).RequireError(model.ErrInvalidRequest)
}
