package store

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// deletionStatements and deleteDiary cover every table that refers to a worker; foreign keys
// cascade to device_tokens, aadhaar_challenges and deliveries. Deleting device_tokens before
// sessions would deadlock with a sign-out. docs/privacy.md lists the result.
var deletionStatements = []string{
	"DELETE FROM sessions WHERE user_id = @worker",
	"DELETE FROM sign_in_codes WHERE phone_hash = (SELECT phone_hash FROM users WHERE id = @worker)",
	"DELETE FROM notifications WHERE user_id = @worker",
	"DELETE FROM blocks WHERE worker_id = @worker",
	"DELETE FROM worker_profiles WHERE user_id = @worker",

	"UPDATE applications SET status = 'withdrawn' WHERE worker_id = @worker AND status IN ('applied', 'shortlisted')",
	`UPDATE invitations SET status = 'declined', responded_at = @now
		WHERE worker_id = @worker AND status = 'pending' AND sent_at > @expiryCutoff`,

	"UPDATE reports SET reporter_id = NULL, text = '', idempotency_key = NULL WHERE reporter_id = @worker",
	"UPDATE wallet_transactions SET worker_id = NULL WHERE worker_id = @worker",
	"UPDATE referrals SET referrer_id = NULL WHERE referrer_id = @worker",
	"UPDATE referrals SET referred_id = NULL WHERE referred_id = @worker",

	`UPDATE users SET status = 'deleted', phone = NULL, phone_hash = NULL, language = DEFAULT,
		invitations_paused = DEFAULT, job_alerts_enabled = DEFAULT WHERE id = @worker`,
}

// DeleteAccount erases a worker's personal data and ends every session. The phone record remains.
func (s *Store) DeleteAccount(ctx context.Context, workerID uuid.UUID) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockWorker(tx, workerID, forKeyUpdate); err != nil {
			return err
		}
		return eraseWorker(tx, workerID)
	})
}

// DeleteAccountByPhone is DeleteAccount for the worker with this E.164 number. It returns
// model.ErrNotFound when the number has no worker account.
func (s *Store) DeleteAccountByPhone(ctx context.Context, phone string) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		var user model.User
		err := tx.Clauses(forKeyUpdate).Take(&user, "phone = ? AND app_kind = ?", phone, model.AppKindWorker).Error
		if err != nil {
			return translateNotFound(err)
		}
		return eraseWorker(tx, user.ID)
	})
}

// eraseWorker requires the user row's lock, which makes every other writer of the worker's rows wait.
func eraseWorker(tx *gorm.DB, workerID uuid.UUID) error {
	now := tx.NowFunc()
	arguments := []any{
		sql.Named("worker", workerID),
		sql.Named("now", now),
		sql.Named("expiryCutoff", now.Add(-model.InvitationLifetime)),
	}
	for _, statement := range deletionStatements {
		if err := tx.Exec(statement, arguments...).Error; err != nil {
			return err
		}
	}
	if err := deleteDiary(tx, workerID); err != nil {
		return err
	}
	return publishUpdate(tx, workerID, model.LiveSession)
}
