package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

type jobWorkerRow struct {
	model.WorkerRelation
	model.WorkerDetails
	InvitationSentAt *time.Time
}

// ListJobWorkers returns a job's applicants and invitees in ID order, each with only the details
// that model.DiscloseWorker allows.
func (s *Store) ListJobWorkers(
	ctx context.Context, jobID uuid.UUID, request model.PageRequest,
) (model.Page[model.JobWorker], error) {
	db := s.db.WithContext(ctx)
	after, err := decodeWorkerCursor(request.Cursor)
	if err != nil {
		return model.Page[model.JobWorker]{}, err
	}
	job, err := getPartnerJob(db, jobID)
	if err != nil {
		return model.Page[model.JobWorker]{}, err
	}

	var rows []jobWorkerRow
	err = db.Raw(`
		SELECT page.*, users.status AS worker_status, users.phone,
			profile.name, profile.trade, profile.aadhaar_verified
		FROM (
			SELECT worker_id, application.id AS application_id, application.status AS application_status,
				invitation.id AS invitation_id, invitation.status AS invitation_status,
				invitation.sent_at AS invitation_sent_at
			FROM (SELECT * FROM applications WHERE job_id = @job AND worker_id > @after) application
			FULL JOIN (SELECT * FROM invitations WHERE job_id = @job AND worker_id > @after) invitation USING (worker_id)
			ORDER BY worker_id LIMIT @limit
		) page
		JOIN users ON users.id = page.worker_id
		LEFT JOIN worker_profiles profile ON profile.user_id = page.worker_id
		ORDER BY page.worker_id`,
		map[string]any{"job": job.ID, "after": after.WorkerID, "limit": request.Limit + 1}).Scan(&rows).Error
	if err != nil {
		return model.Page[model.JobWorker]{}, err
	}

	workers := make([]model.JobWorker, len(rows))
	for index, row := range rows {
		relation := row.getRelation(job, s.now())
		workers[index] = model.JobWorker{WorkerRelation: relation, WorkerDetails: model.DiscloseWorker(relation, row.WorkerDetails)}
	}
	return buildPage(workers, request.Limit, func(worker model.JobWorker) workerCursor {
		return workerCursor{WorkerID: worker.WorkerID}
	})
}

// getRelation returns the statuses as they are at now, whether or not the scheduler has run.
func (row jobWorkerRow) getRelation(job model.Job, now time.Time) model.WorkerRelation {
	relation := row.WorkerRelation
	relation.JobStatus = job.StatusAt(now)
	if row.ApplicationStatus != nil {
		relation.ApplicationStatus = new(row.ApplicationStatus.Resolve(relation.JobStatus))
	}
	if row.InvitationStatus != nil {
		invitation := model.Invitation{Status: *row.InvitationStatus, SentAt: *row.InvitationSentAt}
		relation.InvitationStatus = new(invitation.StatusAt(job, now))
	}
	return relation
}
