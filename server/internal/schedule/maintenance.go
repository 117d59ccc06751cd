package schedule

import (
	"context"

	"rozkaam/server/internal/store"
)

const (
	everyMinute = "* * * * *"
	everyHour   = "17 * * * *"

	// batchSize bounds the rows of one transaction, and so the time for which it holds locks.
	batchSize = 500
)

// NewMaintenanceTasks returns the tasks that store what the passing of time implies. Reads compute
// the same results, so a task that runs late changes no response.
func NewMaintenanceTasks(database *store.Store) []Task {
	return []Task{
		{Name: "close_ended_jobs", Spec: everyMinute, Run: RepeatInBatches(database.CloseEndedJobs)},
		{Name: "expire_invitations", Spec: everyMinute, Run: RepeatInBatches(database.ExpireInvitations)},
		{Name: "purge_sign_in_codes", Spec: everyHour, Run: RepeatInBatches(database.PurgeSignInCodes)},
		{Name: "purge_aadhaar_challenges", Spec: everyHour, Run: RepeatInBatches(database.PurgeAadhaarChallenges)},
		{Name: "purge_sessions", Spec: everyHour, Run: RepeatInBatches(database.PurgeSessions)},
		{Name: "purge_notifications", Spec: everyHour, Run: RepeatInBatches(database.PurgeNotifications)},
		{Name: "purge_rate_limit_events", Spec: everyHour, Run: RepeatInBatches(database.PurgeRateLimitEvents)},
	}
}

// RepeatInBatches returns a Task.Run that calls processBatch until it processes fewer than limit rows.
func RepeatInBatches(processBatch func(ctx context.Context, limit int) (int, error)) func(context.Context) error {
	return func(ctx context.Context) error {
		for {
			rowCount, err := processBatch(ctx, batchSize)
			if err != nil || rowCount < batchSize {
				return err
			}
		}
	}
}
