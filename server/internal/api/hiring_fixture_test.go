package api_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// hiringFixture is a server with one open job, one worker and a key of each role.
type hiringFixture struct {
	*apitest.Server
	partner   apitest.Client
	moderator apitest.Client
	worker    apitest.Worker
	job       model.Job
}

func newHiringFixture(t *testing.T, jobChanges ...func(*model.Job)) hiringFixture {
	t.Helper()
	s := apitest.NewServer(t)
	return hiringFixture{
		Server: s, partner: s.NewPartner(), moderator: s.NewModerator(), worker: s.NewWorker(), job: s.NewJob(jobChanges...),
	}
}

// withNewJob returns the fixture with another job of the same employer.
func (f hiringFixture) withNewJob(changes ...func(*model.Job)) hiringFixture {
	f.job = f.NewJob(append(changes, apitest.ByEmployer(f.job.EmployerID))...)
	return f
}

// withNewWorker returns the fixture with another worker.
func (f hiringFixture) withNewWorker() hiringFixture {
	f.worker = f.NewWorker()
	return f
}

func withoutSiteAddress(job *model.Job) { job.SiteAddress = nil }

func withOneDayDuration(job *model.Job) { job.DurationDays = 1 }

func (f hiringFixture) advanceDays(dayCount int) {
	f.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
}

func (f hiringFixture) newJobInput(overrides apitest.Object) apitest.Object {
	input := apitest.Object{
		"employerId": f.job.EmployerID, "title": "Plastering", "trade": "mason", "dailyWage": 950,
		"lat": apitest.Home.Lat, "lng": apitest.Home.Lng, "locality": "Laxmi Nagar",
		"startDate": "2027-01-12", "durationDays": 6,
	}
	maps.Copy(input, overrides)
	return input
}

func (f hiringFixture) getEmployerPhone() string {
	return apitest.QueryValue[string](f.Server, "SELECT phone FROM users WHERE id = $1", f.job.EmployerID)
}

func (f hiringFixture) getJobPath() string { return "/partner/jobs/" + f.job.ID.String() }

func (f hiringFixture) sendJobStatus(status string) apitest.Response {
	return f.partner.Patch(f.getJobPath(), apitest.Object{"status": status})
}

func (f hiringFixture) sendModeration(collection string, id uuid.UUID, status string) apitest.Response {
	return f.moderator.Patch("/moderation/"+collection+"/"+id.String(), apitest.Object{"status": status})
}

func (f hiringFixture) suspendUser(userID uuid.UUID) {
	f.sendModeration("users", userID, "suspended").RequireStatus(http.StatusOK)
}

func (f hiringFixture) blockEmployer() {
	f.worker.Put("/blocks/"+f.job.EmployerID.String(), nil).RequireStatus(http.StatusNoContent)
}

func (f hiringFixture) deleteWorker() {
	f.worker.Delete("/account").RequireStatus(http.StatusNoContent)
}

func (f hiringFixture) createApplication() uuid.UUID {
	return apitest.Decode[contract.Application](sendApply(f.worker, f.job)).ID
}

func (f hiringFixture) sendDecision(applicationID uuid.UUID, status string) apitest.Response {
	return f.partner.Patch("/partner/applications/"+applicationID.String(), apitest.Object{"status": status})
}

func (f hiringFixture) hireWorker() {
	f.sendDecision(f.createApplication(), "hired").RequireStatus(http.StatusOK)
}

func (f hiringFixture) sendInvitation() apitest.Response {
	return f.partner.Post(f.getJobPath()+"/invitations", apitest.Object{"workerId": f.worker.ID})
}

func (f hiringFixture) createInvitation() uuid.UUID {
	return apitest.Decode[contract.PartnerInvitation](f.sendInvitation()).ID
}

func (f hiringFixture) sendReply(invitationID uuid.UUID, status string) apitest.Response {
	return f.worker.Post("/invitations/"+invitationID.String()+"/reply", apitest.Object{"status": status})
}

func (f hiringFixture) acceptInvitation() uuid.UUID {
	return apitest.Decode[contract.Invitation](f.sendReply(f.createInvitation(), "accepted")).ID
}

func (f hiringFixture) newReportInput(overrides apitest.Object) apitest.Object {
	input := apitest.Object{"targetType": "job", "targetId": f.job.ID, "reason": "fake_job"}
	maps.Copy(input, overrides)
	return input
}

func (f hiringFixture) createReport(overrides apitest.Object) contract.Report {
	return apitest.Decode[contract.Report](f.worker.Post("/reports", f.newReportInput(overrides)))
}

func (f hiringFixture) listInvitations() contract.InvitationList {
	return apitest.Decode[contract.InvitationList](f.worker.Get("/invitations"))
}

func (f hiringFixture) listApplications() []contract.Application {
	return apitest.Decode[contract.ApplicationList](f.worker.Get("/applications")).Items
}

// getJobWorker requires the job to have exactly one applicant or invitee.
func (f hiringFixture) getJobWorker() contract.JobWorker {
	f.T.Helper()
	workers := apitest.Decode[contract.JobWorkerList](f.partner.Get(f.getJobPath() + "/workers")).Items
	require.Len(f.T, workers, 1)
	return workers[0]
}

func (f hiringFixture) countNotifications(kind model.NotificationType) int {
	return f.CountRows("notifications WHERE user_id = $1 AND type = $2", f.worker.ID, kind)
}

// listPagedIDs follows nextCursor from path, two items a page, and returns idField of each item.
func listPagedIDs(client apitest.Client, path, idField string) []uuid.UUID {
	var ids []uuid.UUID
	for query := "limit=2"; ; {
		page := apitest.Decode[struct {
			Items      []apitest.Object
			NextCursor *string
		}](client.Get(path + query))
		for _, item := range page.Items {
			ids = append(ids, uuid.MustParse(item[idField].(string)))
		}
		if page.NextCursor == nil {
			return ids
		}
		query = "limit=2&cursor=" + *page.NextCursor
	}
}
