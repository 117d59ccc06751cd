package api_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// updateTimeout only bounds a failing test; a passing one returns when the update arrives.
const updateTimeout = 30 * time.Second

// requireUpdate fails the test unless action publishes resource to the worker.
func (f hiringFixture) requireUpdate(resource model.LiveResource, action func()) {
	f.T.Helper()
	ctx, cancel := context.WithTimeout(f.T.Context(), updateTimeout)
	defer cancel()
	listener, err := f.Store.Listen(ctx)
	require.NoError(f.T, err)

	action()

	listener.Run(ctx, f.Options.Logger, store.EventHandlers{
		OnLiveUpdate: func(update model.LiveUpdate) {
			if update.UserID == f.worker.ID && slices.Contains(update.Resources, resource) {
				cancel()
			}
		},
		OnDelivery:  func() {},
		OnReconnect: func() {},
	})
	require.ErrorIs(f.T, ctx.Err(), context.Canceled, "no update of %s was published", resource)
}

func TestInvitationPublishesAnUpdate(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.requireUpdate(model.LiveInvitations, func() { f.createInvitation() })
}

func TestDecisionPublishesAnUpdate(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	applicationID := f.createApplication()

	f.requireUpdate(model.LiveApplications, func() { f.sendDecision(applicationID, "shortlisted").RequireStatus(http.StatusOK) })
}

func TestHirePublishesADiaryUpdate(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.requireUpdate(model.LiveDiary, f.hireWorker)
}

func TestClosingAJobPublishesAnUpdateToItsApplicants(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createApplication()

	f.requireUpdate(model.LiveApplications, func() { f.sendJobStatus("filled").RequireStatus(http.StatusOK) })
}

func TestReportOutcomePublishesAnUpdate(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	reportID := f.createReport(nil).ID

	f.requireUpdate(model.LiveReports, func() { f.sendModeration("reports", reportID, "reviewed").RequireStatus(http.StatusOK) })
}

func TestSuspendingAWorkerPublishesASessionUpdate(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)

	f.requireUpdate(model.LiveSession, func() { f.suspendUser(f.worker.ID) })
}

func TestSuspendingAnEmployerPublishesAnUpdateToItsInvitees(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()

	f.requireUpdate(model.LiveInvitations, func() { f.suspendUser(f.job.EmployerID) })
}

func TestRevokingAnEmployersBadgePublishesAnUpdateToItsInvitees(t *testing.T) {
	t.Parallel()
	f := newHiringFixture(t)
	f.createInvitation()
	input := apitest.Object{"phone": f.getEmployerPhone(), "name": "Test Builders", "verified": false}

	f.requireUpdate(model.LiveInvitations, func() { f.partner.Post("/partner/employers", input).RequireStatus(http.StatusOK) })
}
