package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func TestReportOfAJobIsOpenAndNamesTheJob(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	report := f.createReport(apitest.Object{"text": "No site at this address."})

	assert.Equal(t, contract.ReportStatusOpen, report.Status)
	assert.Equal(t, f.job.Title, report.TargetName)
	assert.Equal(t, "No site at this address.", report.Text)
}

func TestReportOfAUserNamesTheEmployer(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	report := f.createReport(apitest.Object{"targetType": "user", "targetId": f.job.EmployerID})

	assert.Equal(t, "Test Builders", report.TargetName)
}

func TestReportTextIsStoredWithAadhaarNumbersMasked(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.createReport(apitest.Object{"text": " He took 9999 4105 7058\n"})

	assert.Equal(t, "He took XXXX XXXX 7058", apitest.QueryValue[string](f.Server, "SELECT text FROM reports"))
}

func TestReportTextIsLimitedToFiveHundredCharacters(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.worker.Post("/reports", f.newReportInput(apitest.Object{"text": strings.Repeat("क", 501)})).RequireFieldError("text")
	f.worker.Post("/reports", f.newReportInput(apitest.Object{"text": strings.Repeat("क", 500)})).RequireStatus(http.StatusOK)
}

func TestReportTargetMustBeAJobOrAnEmployer(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	targets := []apitest.Object{
		{"targetType": "job", "targetId": f.job.EmployerID},
		{"targetType": "user", "targetId": f.job.ID},
		{"targetType": "user", "targetId": f.NewWorker().ID},
	}

	for _, target := range targets {
		f.worker.Post("/reports", f.newReportInput(target)).RequireError(model.ErrNotFound)
	}
}

func TestParallelDuplicateReportsCreateOneReportAndOneMail(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	responses := apitest.SendParallel(20, func(index int) apitest.Response {
		return f.worker.WithHeader("Idempotency-Key", fmt.Sprint(index%2)).Post("/reports", f.newReportInput(nil))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, f.CountRows("reports"))
	assert.Equal(t, 1, f.CountRows("deliveries WHERE kind = 'report_mail'"))
}

func TestEachWorkerFilesTheirOwnReportOfATarget(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	assert.NotEqual(t, f.createReport(nil).ID, f.withNewWorker().createReport(nil).ID)
}

func TestReviewedTargetCanBeReportedAgain(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first := f.createReport(nil)
	f.sendModeration("reports", first.ID, "reviewed").RequireStatus(http.StatusOK)

	assert.NotEqual(t, first.ID, f.createReport(nil).ID)
}

func TestReplayedReportReturnsTheReviewedReport(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.worker.Client = f.worker.WithHeader("Idempotency-Key", "report-1")
	first := f.createReport(nil)
	f.sendModeration("reports", first.ID, "reviewed").RequireStatus(http.StatusOK)

	assert.Equal(t, first.ID, f.createReport(nil).ID)
}

func TestReportsAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	for range model.MaxReportsPerDay {
		f.withNewJob().createReport(nil)
	}

	f.worker.Post("/reports", f.newReportInput(nil)).RequireError(model.ErrRateLimited)

	f.advanceDays(1)
	f.worker.Post("/reports", f.newReportInput(nil)).RequireStatus(http.StatusOK)
}

func TestOwnReportsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	first, second, third := f.createReport(nil), f.withNewJob().createReport(nil), f.withNewJob().createReport(nil)
	f.withNewWorker().createReport(nil)

	assert.Equal(t, []uuid.UUID{third.ID, second.ID, first.ID}, listPagedIDs(f.worker.Client, "/reports?", "id"))
}
