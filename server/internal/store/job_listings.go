package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// visibleJobSQL is the condition on the table jobs under which a worker may see a job at all:
// it is not removed and its employer is not suspended.
const visibleJobSQL = `(jobs.status <> 'removed'
	AND (SELECT status FROM users WHERE users.id = jobs.employer_id) = 'active')`

type jobListingRow struct {
	model.Job
	EmployerName      string
	EmployerVerified  bool
	HomeLat           float64
	HomeLng           float64
	ApplicationStatus *model.ApplicationStatus
}

// loadJobListings returns the jobs of jobIDs as workerID sees them, in one query. It does not
// apply visibleJobSQL. A job whose last day has passed reads as closed.
func loadJobListings(tx *gorm.DB, workerID uuid.UUID, jobIDs []uuid.UUID) (map[uuid.UUID]model.JobListing, error) {
	var rows []jobListingRow
	err := tx.Raw(`
		SELECT jobs.*, employers.name AS employer_name, employers.verified AS employer_verified,
			profile.lat AS home_lat, profile.lng AS home_lng, applications.status AS application_status
		FROM jobs
		JOIN employers ON employers.id = jobs.employer_id
		JOIN worker_profiles profile ON profile.user_id = ?
		LEFT JOIN applications ON applications.job_id = jobs.id AND applications.worker_id = profile.user_id
		WHERE jobs.id IN ?`, workerID, jobIDs).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	listings := make(map[uuid.UUID]model.JobListing, len(rows))
	for _, row := range rows {
		row.Status = row.StatusAt(tx.NowFunc())
		home := model.Position{Lat: row.HomeLat, Lng: row.HomeLng}
		listings[row.ID] = model.JobListing{
			Job:               row.Job,
			Employer:          model.Employer{ID: row.EmployerID, Name: row.EmployerName, Verified: row.EmployerVerified},
			DistanceKm:        home.DistanceKm(model.Position{Lat: row.Lat, Lng: row.Lng}),
			ApplicationStatus: row.ApplicationStatus,
		}
	}
	return listings, nil
}

// loadJobListing is loadJobListings for one job. A missing job is model.ErrNotFound.
func loadJobListing(tx *gorm.DB, workerID, jobID uuid.UUID) (model.JobListing, error) {
	listings, err := loadJobListings(tx, workerID, []uuid.UUID{jobID})
	if err != nil {
		return model.JobListing{}, err
	}
	listing, found := listings[jobID]
	if !found {
		return model.JobListing{}, model.ErrNotFound
	}
	return listing, nil
}
