package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

type invitationRow struct {
	model.Invitation
	IsPending bool
}

type invitationCursor struct {
	IsPending bool      `json:"p"`
	SentAt    time.Time `json:"t"`
	ID        uuid.UUID `json:"i"`
}

// ListInvitations returns a worker's pending invitations and then the others, each newest first.
func (s *Store) ListInvitations(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.InvitationPage, error) {
	db, now := s.db.WithContext(ctx), s.now()
	rows, err := findInvitationRows(selectListedInvitations(db, workerID, now), request)
	if err != nil {
		return model.InvitationPage{}, err
	}
	var pendingCount int64
	if err := selectListedInvitations(db, workerID, now).Where("is_pending").Count(&pendingCount).Error; err != nil {
		return model.InvitationPage{}, err
	}

	jobIDs := make([]uuid.UUID, len(rows.Items))
	for index, row := range rows.Items {
		jobIDs[index] = row.JobID
	}
	jobs, err := loadJobListings(db, workerID, jobIDs)
	if err != nil {
		return model.InvitationPage{}, err
	}
	page := model.InvitationPage{PendingCount: int(pendingCount)}
	page.NextCursor = rows.NextCursor
	for _, row := range rows.Items {
		// A job has no listing when the worker's account was deleted between the queries.
		if job, found := jobs[row.JobID]; found {
			row.Status = row.StatusAt(job.Job, now)
			page.Items = append(page.Items, model.InvitationListing{Invitation: row.Invitation, Job: job})
		}
	}
	return page, nil
}

// selectListedInvitations selects the invitations of model.InvitationHistory, except those of
// blocked employers. An accepted invitation holds the site details, so it outlasts a block, and
// stays while the work goes on. is_pending is model.Invitation.StatusAt in SQL.
func selectListedInvitations(db *gorm.DB, workerID uuid.UUID, now time.Time) *gorm.DB {
	return db.Table("(?) AS listed", db.Raw(`
		SELECT invitations.*, invitations.status = 'pending' AND sent_at > @lifetime_start
			AND jobs.status = 'open' AND jobs.last_date >= @today AS is_pending
		FROM invitations JOIN jobs ON jobs.id = invitations.job_id
		WHERE invitations.worker_id = @worker AND `+visibleJobSQL+`
			AND (sent_at >= @history_start
				OR invitations.status = 'accepted' AND jobs.last_date >= @today AND NOT jobs.cancelled)
			AND (invitations.status = 'accepted'
				OR jobs.employer_id NOT IN (SELECT employer_id FROM blocks WHERE worker_id = @worker))`,
		map[string]any{
			"worker":         workerID,
			"today":          model.IndiaDate(now),
			"lifetime_start": now.Add(-model.InvitationLifetime),
			"history_start":  now.Add(-model.InvitationHistory),
		}))
}

func findInvitationRows(query *gorm.DB, request model.PageRequest) (model.Page[invitationRow], error) {
	if request.Cursor != "" {
		after, err := decodeCursor[invitationCursor](request.Cursor)
		if err != nil {
			return model.Page[invitationRow]{}, err
		}
		query = query.Where("(is_pending, sent_at, id) < (?, ?, ?)", after.IsPending, after.SentAt, after.ID)
	}
	var rows []invitationRow
	if err := query.Order("is_pending DESC, sent_at DESC, id DESC").Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return model.Page[invitationRow]{}, err
	}
	return buildPage(rows, request.Limit, func(row invitationRow) invitationCursor {
		return invitationCursor{IsPending: row.IsPending, SentAt: row.SentAt, ID: row.ID}
	})
}
