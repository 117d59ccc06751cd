package store

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/model"
)

// ListNearbyJobs returns a page of the jobs of search by distance, then ID, without site details.
func (s *Store) ListNearbyJobs(
	ctx context.Context, search model.JobSearch, request model.PageRequest,
) (model.Page[model.JobListing], error) {
	statement, err := BuildNearbyJobsStatement(search, request, s.now())
	if err != nil {
		return model.Page[model.JobListing]{}, err
	}
	jobs := make([]model.JobListing, 0, request.Limit+1)
	err = statement.Run(ctx, s.pool, func(rows pgx.Rows) (err error) {
		jobs, err = pgx.AppendRows(jobs, rows, scanNearbyJob)
		return err
	})
	if err != nil {
		return model.Page[model.JobListing]{}, err
	}
	return buildPage(jobs, request.Limit, func(job model.JobListing) distanceCursor {
		return distanceCursor{DistanceKm: job.DistanceKm, ID: job.ID}
	})
}

// BuildNearbyJobsStatement returns the SQL of ListNearbyJobs, which the benchmark also runs bare.
func BuildNearbyJobsStatement(search model.JobSearch, request model.PageRequest, now time.Time) (NearbyStatement, error) {
	query := newNearbyQuery(search, now)
	if request.Cursor != "" {
		cursor, err := decodeCursor[distanceCursor](request.Cursor)
		if err != nil {
			return NearbyStatement{}, err
		}
		query.startAfter(cursor)
	}
	return query.bind(`
		SELECT job.id, job.employer_id, employers.name, employers.verified, job.title, job.trade,
			job.description, job.daily_wage, job.lat, job.lng, job.locality, job.start_date,
			job.duration_days, job.created_at, job.distance_km,
			(SELECT status FROM applications WHERE job_id = job.id AND worker_id = @worker)
		FROM (` + query.buildNearestSQL(request.Limit+1) + `) job
		JOIN employers ON employers.id = job.employer_id
		ORDER BY job.distance_km, job.id`), nil
}

// scanNearbyJob scans IDs as arrays, because uuid.UUID would be formatted and parsed as text.
func scanNearbyJob(row pgx.CollectableRow) (model.JobListing, error) {
	var job model.JobListing
	err := row.Scan(
		(*[16]byte)(&job.ID), (*[16]byte)(&job.EmployerID), &job.Employer.Name, &job.Employer.Verified,
		&job.Title, (*string)(&job.Trade), &job.Description, &job.DailyWage, &job.Lat, &job.Lng, &job.Locality,
		&job.StartDate, &job.DurationDays, &job.CreatedAt, &job.DistanceKm, &job.ApplicationStatus,
	)
	job.Employer.ID = job.EmployerID
	job.Status = model.JobStatusOpen
	return job, err
}

// CountNearbyJobs returns the number of jobs of search, up to maxCount.
func (s *Store) CountNearbyJobs(ctx context.Context, search model.JobSearch, maxCount int) (int, error) {
	query := newNearbyQuery(search, s.now())
	var count int
	statement := "SELECT count(*) FROM (" + query.buildCandidatesSQL(maxCount) + ") job"
	err := query.bind(statement).Run(ctx, s.pool, func(rows pgx.Rows) (err error) {
		count, err = pgx.CollectExactlyOneRow(rows, pgx.RowTo[int])
		return err
	})
	return count, err
}

// SampleWages summarises the wages of the sampleSize nearest jobs of search.
func (s *Store) SampleWages(ctx context.Context, search model.JobSearch, sampleSize int) (model.WageSample, error) {
	query := newNearbyQuery(search, s.now())
	var sample model.WageSample
	statement := `
		SELECT coalesce(round(percentile_cont(0.5) WITHIN GROUP (ORDER BY daily_wage)::numeric), 0)::int AS median_wage,
			count(*) AS job_count, count(DISTINCT employer_id) AS employer_count
		FROM (` + query.buildNearestSQL(sampleSize) + `) job`
	err := query.bind(statement).Run(ctx, s.pool, func(rows pgx.Rows) (err error) {
		sample, err = pgx.CollectExactlyOneRow(rows, pgx.RowToStructByName[model.WageSample])
		return err
	})
	return sample, err
}
