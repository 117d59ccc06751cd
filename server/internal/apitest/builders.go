package apitest

import (
	"fmt"
	"maps"
	"math"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/model"
)

// Home is the default location of workers and jobs: Laxmi Nagar, Delhi.
var Home = model.Position{Lat: 28.6304, Lng: 77.2773}

type builders struct {
	phoneCount atomic.Int64
}

// Worker is a signed-in worker.
type Worker struct {
	Client
	ID        uuid.UUID
	SessionID uuid.UUID
	// Phone is in E.164 format.
	Phone string
}

// NewPhone returns an unused number in E.164 format.
func (s *Server) NewPhone() string {
	return fmt.Sprintf("+9170000%05d", s.phoneCount.Add(1))
}

// SignIn opens a session for phone without an SMS code. It saves no profile.
func (s *Server) SignIn(phone string) Worker {
	s.T.Helper()
	session, err := s.Store.CreateSession(s.T.Context(), phone, nil)
	require.NoError(s.T, err)
	token, err := auth.SignToken([]byte(s.Options.Config.SessionSecret), session)
	require.NoError(s.T, err)
	return Worker{Client: s.NewClient(token), ID: session.UserID, SessionID: session.ID, Phone: phone}
}

// NewWorker returns a signed-in worker with the profile NewProfileInput(overrides...).
func (s *Server) NewWorker(overrides ...Object) Worker {
	s.T.Helper()
	worker := s.SignIn(s.NewPhone())
	worker.Post("/profile", NewProfileInput(overrides...)).RequireStatus(200)
	return worker
}

// NewProfileInput returns a body for POST /profile: a mason at Home, with overrides applied.
func NewProfileInput(overrides ...Object) Object {
	input := Object{
		"name": "Test Worker", "trade": "mason", "experienceYears": 5, "expectedWage": 800,
		"lat": Home.Lat, "lng": Home.Lng, "locality": "Laxmi Nagar",
	}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

// NewEmployer registers a verified employer.
func (s *Server) NewEmployer() model.Employer {
	s.T.Helper()
	employer, err := s.Store.SaveEmployer(s.T.Context(), s.NewPhone(), "Test Builders", new(true))
	require.NoError(s.T, err)
	return employer
}

// NewJob inserts an open 30-day mason job at Home that starts today and has site details. It
// registers a new employer unless a change sets EmployerID.
func (s *Server) NewJob(changes ...func(*model.Job)) model.Job {
	s.T.Helper()
	job := model.Job{
		ID: model.NewID(), Title: "Brickwork", Trade: model.TradeMason, Description: "A boundary wall.",
		DailyWage: 900, Lat: Home.Lat, Lng: Home.Lng, Locality: "Laxmi Nagar",
		StartDate: model.IndiaDate(s.Clock.Now()), DurationDays: 30,
		SiteAddress: new("Plot 12, Vikas Marg"), ReportingTime: new("08:30"), ContactPhone: new("+916000000001"),
		Status: model.JobStatusOpen, CreatedAt: s.Clock.Now(),
	}
	for _, change := range changes {
		change(&job)
	}
	if job.EmployerID == uuid.Nil {
		job.EmployerID = s.NewEmployer().ID
	}
	s.Exec(`INSERT INTO jobs (id, employer_id, title, trade, description, daily_wage, lat, lng, locality, start_date,
			duration_days, site_address, reporting_time, contact_phone, status, cancelled, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)`,
		job.ID, job.EmployerID, job.Title, job.Trade, job.Description, job.DailyWage, job.Lat, job.Lng, job.Locality,
		job.StartDate, job.DurationDays, job.SiteAddress, job.ReportingTime, job.ContactPhone, job.Status,
		job.Cancelled, job.CreatedAt)
	return job
}

// AtDistanceKm is a change for NewJob that places the job distanceKm north of Home.
func AtDistanceKm(distanceKm float64) func(*model.Job) {
	return func(job *model.Job) { job.Lat = Home.Lat + distanceKm/model.EarthRadiusKm*180/math.Pi }
}

// ByEmployer is a change for NewJob that sets the employer.
func ByEmployer(employerID uuid.UUID) func(*model.Job) {
	return func(job *model.Job) { job.EmployerID = employerID }
}

// NewPartner returns a client with a new partner key.
func (s *Server) NewPartner() Client { return s.newKeyClient(model.APIKeyRolePartner) }

// NewModerator returns a client with a new moderator key.
func (s *Server) NewModerator() Client { return s.newKeyClient(model.APIKeyRoleModerator) }

func (s *Server) newKeyClient(role model.APIKeyRole) Client {
	_, secret, err := s.Store.CreateAPIKey(s.T.Context(), "test "+string(role), role)
	require.NoError(s.T, err)
	return s.NewClient(secret)
}
