package api_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// alertFixture is an employer who posts mason jobs at apitest.Home.
type alertFixture struct {
	*apitest.Server
	partner    apitest.Client
	employerID uuid.UUID
}

func newAlertFixture(t *testing.T) alertFixture {
	t.Parallel()
	s := apitest.NewServer(t)
	return alertFixture{Server: s, partner: s.NewPartner(), employerID: s.NewEmployer().ID}
}

// postJob is idempotent for one jobNumber.
func (f alertFixture) postJob(jobNumber int) apitest.Response {
	return f.partner.Post("/partner/jobs", apitest.Object{
		"employerId": f.employerID, "title": fmt.Sprint("Job ", jobNumber), "trade": "mason", "dailyWage": 900,
		"lat": apitest.Home.Lat, "lng": apitest.Home.Lng, "locality": "Laxmi Nagar",
		"startDate": apitest.StartTime.Format(time.DateOnly), "durationDays": 30,
	})
}

func (f alertFixture) listAlertedWorkers() []uuid.UUID {
	return apitest.QueryColumn[uuid.UUID](f.Server, "SELECT user_id FROM notifications WHERE type = 'job_alert'")
}

func TestJobAlertReachesWorkersOfTheTradeWithinTenKm(t *testing.T) {
	f := newAlertFixture(t)
	latPerKm, lngPerKm := apitest.Home.DegreesPerKm(0)
	newWorkerAt := func(northKm, eastKm float64) uuid.UUID {
		return f.NewWorker(apitest.Object{
			"lat": apitest.Home.Lat + northKm*latPerKm, "lng": apitest.Home.Lng + eastKm*lngPerKm,
		}).ID
	}
	expected := []uuid.UUID{newWorkerAt(0, 0), newWorkerAt(9.9, 0), newWorkerAt(0, -9.9)}
	newWorkerAt(10.1, 0)
	newWorkerAt(8, 8)
	f.NewWorker(apitest.Object{"trade": "painter"})

	f.postJob(1).RequireStatus(200)

	assert.ElementsMatch(t, expected, f.listAlertedWorkers())
}

func TestJobAlertSkipsAWorker(t *testing.T) {
	for name, change := range map[string]func(alertFixture, apitest.Worker){
		"who switched alerts off": func(_ alertFixture, worker apitest.Worker) {
			worker.Patch("/settings", apitest.Object{"jobAlertsEnabled": false}).RequireStatus(200)
		},
		"who blocked the employer": func(f alertFixture, worker apitest.Worker) {
			worker.Put("/blocks/"+f.employerID.String(), nil).RequireStatus(204)
		},
		"who is suspended": func(f alertFixture, worker apitest.Worker) {
			f.NewModerator().Patch("/moderation/users/"+worker.ID.String(), apitest.Object{"status": "suspended"}).RequireStatus(200)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newAlertFixture(t)
			neighbour := f.NewWorker()
			change(f, f.NewWorker())

			f.postJob(1).RequireStatus(200)

			assert.Equal(t, []uuid.UUID{neighbour.ID}, f.listAlertedWorkers())
		})
	}
}

func TestJobAlertIsNotRecordedAtNight(t *testing.T) {
	f := newAlertFixture(t)
	f.NewWorker()
	f.Clock.Advance(10 * time.Hour)

	f.postJob(1).RequireStatus(200)

	assert.Empty(t, f.listAlertedWorkers())
}

func TestJobAlertIsNotRepeatedByARetriedPost(t *testing.T) {
	f := newAlertFixture(t)
	f.NewWorker()

	f.postJob(1).RequireStatus(200)
	f.postJob(1).RequireStatus(200)

	assert.Len(t, f.listAlertedWorkers(), 1)
}

func TestJobAlertLimitHoldsUnderParallelPosts(t *testing.T) {
	f := newAlertFixture(t)
	f.NewWorker()
	posters := make([]alertFixture, 20)
	for index := range posters {
		posters[index] = f
		posters[index].employerID = f.NewEmployer().ID
	}

	responses := apitest.SendParallel(len(posters), func(index int) apitest.Response { return posters[index].postJob(index) })

	assert.Equal(t, map[int]int{200: len(posters)}, apitest.CountByStatus(responses))
	assert.Len(t, f.listAlertedWorkers(), model.MaxJobAlertsPerDay)
}

func TestJobAlertLimitResetsTheNextMorning(t *testing.T) {
	f := newAlertFixture(t)
	f.NewWorker()
	for jobNumber := range model.MaxJobAlertsPerDay {
		f.postJob(jobNumber).RequireStatus(200)
	}
	f.Clock.Advance(19 * time.Hour)

	f.postJob(model.MaxJobAlertsPerDay).RequireStatus(200)

	assert.Len(t, f.listAlertedWorkers(), model.MaxJobAlertsPerDay+1)
}
