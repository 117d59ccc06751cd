package conformance

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/google/uuid"

	"rozkaam/server/dev/fakes"
	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/model"
)

// privateText is in every free-text field of a fixture's worker.
const privateText = "Private Marker"

// fixture is one worker with a record of every kind, and a client for each security scheme.
type fixture struct {
	server  *apitest.Server
	worker  apitest.Worker
	clients map[string]apitest.Client
	// idsByCollection maps the path segment before {id} to the ID of a record.
	idsByCollection map[string]uuid.UUID
	// valuesByName holds valid values for the inputs whose schema does not imply one.
	valuesByName map[string]any
}

func newServer(t *testing.T) *apitest.Server {
	return apitest.NewServer(t, func(options *app.Options) {
		options.Providers.Aadhaar = fakes.NewAadhaarProvider(options.Config.Database.URL, slog.New(slog.DiscardHandler))
	})
}

func newFixture(s *apitest.Server) fixture {
	worker, partner := s.NewWorker(apitest.Object{"name": privateText}), s.NewPartner()
	job := s.NewJob()
	jobPath, today := "/jobs/"+job.ID.String(), job.StartDate.Format("2006-01-02")

	invitation := apitest.Decode[contract.PartnerInvitation](
		partner.Post("/partner"+jobPath+"/invitations", apitest.Object{"workerId": worker.ID}))
	application := apitest.Decode[contract.Application](worker.Post(jobPath+"/apply", nil))
	report := apitest.Decode[contract.Report](worker.Post("/reports",
		apitest.Object{"targetType": "user", "targetId": job.EmployerID, "reason": "other", "text": privateText}))
	notification := apitest.Decode[contract.NotificationList](worker.Get("/notifications")).Items[0]
	worker.Put("/blocks/"+s.NewEmployer().ID.String(), nil).RequireStatus(204)

	entryID, paymentID := model.NewID(), model.NewID()
	entryPath := "/diary/" + entryID.String()
	worker.Put(entryPath, apitest.Object{"title": privateText, "employerName": "", "trade": "mason", "dailyWage": 900}).
		RequireStatus(204)
	worker.Put(entryPath+"/days/"+today, apitest.Object{"portion": "half"}).RequireStatus(204)
	worker.Put(entryPath+"/payments/"+paymentID.String(), apitest.Object{"kind": "advance", "amount": 300, "date": today}).
		RequireStatus(204)

	return fixture{
		server: s,
		worker: worker,
		clients: map[string]apitest.Client{
			"": s.Anonymous(), "workerSession": worker.Client, "partnerKey": partner, "moderatorKey": s.NewModerator(),
		},
		idsByCollection: map[string]uuid.UUID{
			"jobs": job.ID, "invitations": invitation.ID, "applications": application.ID, "reports": report.ID,
			"blocks": job.EmployerID, "users": job.EmployerID, "diary": entryID,
		},
		valuesByName: map[string]any{
			"phone": s.NewPhone(), "contactPhone": s.NewPhone(), "code": "123456", "number": "999941057058",
			"reportingTime": "08:30", "date": today, "startDate": today, "q": "Patna", "token": strings.Repeat("ab", 32),
			"employerId": job.EmployerID, "targetId": job.ID, "workerId": worker.ID,
			"newestId": notification.ID, "paymentId": paymentID,
		},
	}
}
