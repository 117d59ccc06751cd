// Package seed fills a development database with sample employers and jobs.
package seed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/store"
)

// upsertJobSQL moves an existing job's dates and reopens it when it has only ended. A job that a
// developer filled, cancelled or removed stays so.
const upsertJobSQL = `
	INSERT INTO jobs (id, employer_id, title, trade, description, daily_wage, lat, lng, locality, start_date,
		duration_days, site_address, reporting_time, contact_phone, created_at, status)
	VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, 'open')
	ON CONFLICT (id) DO UPDATE SET start_date = excluded.start_date, created_at = excluded.created_at, status = 'open'
	WHERE jobs.status IN ('open', 'closed') AND NOT jobs.cancelled`

// Load writes the sample data with dates relative to now. A repeated call adds no rows. database
// is the open store of databaseURL.
func Load(ctx context.Context, databaseURL string, database *store.Store, now time.Time) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect to seed the database: %w", err)
	}
	defer conn.Close(ctx)

	employerIDs := make([]uuid.UUID, len(employers))
	for index, employer := range employers {
		if employerIDs[index], err = findOrCreateEmployer(ctx, conn, database, employer); err != nil {
			return fmt.Errorf("seed employer %s: %w", employer.phone, err)
		}
	}

	var batch pgx.Batch
	for _, job := range buildJobs(employerIDs, now) {
		batch.Queue(upsertJobSQL, job.ID, job.EmployerID, job.Title, job.Trade, job.Description, job.DailyWage,
			job.Lat, job.Lng, job.Locality, job.StartDate, job.DurationDays, job.SiteAddress, job.ReportingTime,
			job.ContactPhone, job.CreatedAt)
	}
	if err := conn.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("seed jobs: %w", err)
	}
	return nil
}

// findOrCreateEmployer leaves an existing employer unchanged, so that a suspension survives a restart.
func findOrCreateEmployer(
	ctx context.Context, conn *pgx.Conn, database *store.Store, sample sampleEmployer,
) (uuid.UUID, error) {
	var id uuid.UUID
	err := conn.QueryRow(ctx, "SELECT id FROM employers JOIN users USING (id) WHERE phone = $1", sample.phone).Scan(&id)
	if !errors.Is(err, pgx.ErrNoRows) {
		return id, err
	}
	employer, err := database.SaveEmployer(ctx, sample.phone, sample.name, &sample.verified)
	return employer.ID, err
}
