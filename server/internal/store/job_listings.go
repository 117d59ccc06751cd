package store

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// Conditions on the table jobs.
const (
	// unsuspendedEmployerSQL probes the small index users_suspended once per job. OFFSET 0 keeps the
	// planner from turning it into a join, which can lose the order of the index on jobs.
	unsuspendedEmployerSQL = `NOT EXISTS (
		SELECT FROM users WHERE users.id = jobs.employer_id AND users.status = 'suspended' OFFSET 0)`
	// visibleJobSQL holds for a job that may appear in a worker's lists.
	visibleJobSQL = "(jobs.status <> 'removed' AND " + unsuspendedEmployerSQL + ")"
)

type jobListingRow struct {
	model.Job
	EmployerName      string
	EmployerVerified  bool
	HomeLat           float64
	HomeLng           float64
	ApplicationStatus *model.ApplicationStatus
}

// GetJobListing returns a visible job in any status. The job of a blocked employer is
// model.ErrNotFound, unless the worker has applied to it or accepted its invitation.
func (s *Store) GetJobListing(ctx context.Context, workerID, jobID uuid.UUID) (model.JobListing, error) {
	db := s.db.WithContext(ctx)
	err := db.Select("id").Where("id = ?", jobID).Where(visibleJobSQL).Where(`(
		NOT EXISTS (SELECT FROM blocks WHERE worker_id = @worker AND employer_id = jobs.employer_id)
		OR EXISTS (SELECT FROM applications WHERE worker_id = @worker AND job_id = jobs.id)
		OR EXISTS (SELECT FROM invitations WHERE worker_id = @worker AND job_id = jobs.id AND status = 'accepted'))`,
		sql.Named("worker", workerID)).Take(&model.Job{}).Error
	if err != nil {
		return model.JobListing{}, translateNotFound(err)
	}
	return loadJobListing(db, workerID, jobID)
}

// loadJobListings returns the jobs of jobIDs as workerID sees them, in one query. It does not
// apply visibleJobSQL. A job whose last day has passed reads as closed.
func loadJobListings(tx *gorm.DB, workerID uuid.UUID, jobIDs []uuid.UUID) (map[uuid.UUID]model.JobListing, error) {
	// With a join in place of the subquery, PostgreSQL reads every application of the worker.
	var rows []jobListingRow
	err := tx.Raw(`
		SELECT jobs.*, employers.name AS employer_name, employers.verified AS employer_verified,
			profile.lat AS home_lat, profile.lng AS home_lng,
			(SELECT status FROM applications WHERE worker_id = profile.user_id AND job_id = jobs.id) AS application_status
		FROM jobs
		JOIN employers ON employers.id = jobs.employer_id
		JOIN worker_profiles profile ON profile.user_id = ?
		WHERE jobs.id IN ?`, workerID, jobIDs).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	listings := make(map[uuid.UUID]model.JobListing, len(rows))
	for _, row := range rows {
		row.Status = row.StatusAt(tx.NowFunc())
		if row.ApplicationStatus != nil {
			row.ApplicationStatus = new(row.ApplicationStatus.Resolve(row.Status))
		}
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
