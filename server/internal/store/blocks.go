package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// BlockEmployer hides an employer's jobs and invitations from a worker. It is idempotent.
func (s *Store) BlockEmployer(ctx context.Context, workerID, employerID uuid.UUID) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		// The lock is exclusive, so that no invitation of the employer commits after the block.
		if err := lockWorker(tx, workerID, forUpdate); err != nil {
			return err
		}
		if err := checkEmployerExists(tx, employerID); err != nil {
			return err
		}
		return tx.Exec("INSERT INTO blocks (worker_id, employer_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
			workerID, employerID, tx.NowFunc()).Error
	})
}

// UnblockEmployer removes a block. An absent block is not an error.
func (s *Store) UnblockEmployer(ctx context.Context, workerID, employerID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM blocks WHERE worker_id = ? AND employer_id = ?", workerID, employerID).Error
}

// ListBlockedEmployers returns the employers that a worker has blocked, newest block first.
func (s *Store) ListBlockedEmployers(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.Page[model.BlockedEmployer], error) {
	query := s.db.WithContext(ctx).Table("blocks").Select("employers.*, blocks.created_at AS blocked_at").
		Joins("JOIN employers ON employers.id = blocks.employer_id").Where("blocks.worker_id = ?", workerID)
	return findPage(query, request, keyset{timeColumn: "blocks.created_at", idColumn: "blocks.employer_id"},
		func(employer model.BlockedEmployer) timeCursor {
			return timeCursor{Time: employer.BlockedAt, ID: employer.ID}
		})
}
