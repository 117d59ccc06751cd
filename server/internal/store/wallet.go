package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// GetWalletSummary returns a worker's balance, invite code and referral count.
func (s *Store) GetWalletSummary(ctx context.Context, workerID uuid.UUID) (model.WalletSummary, error) {
	var summary model.WalletSummary
	err := s.db.WithContext(ctx).Table("worker_profiles").Select(`invite_code,
		(SELECT coalesce(sum(amount), 0) FROM wallet_transactions WHERE worker_id = user_id) AS balance,
		(SELECT count(*) FROM referrals WHERE referrer_id = user_id) AS referral_count`).
		Take(&summary, "user_id = ?", workerID).Error
	return summary, translateNotFound(err)
}

// ListWalletTransactions returns a worker's transactions, newest first.
func (s *Store) ListWalletTransactions(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.Page[model.WalletTransaction], error) {
	query := s.db.WithContext(ctx).Where("worker_id = ?", workerID)
	return findPage(query, request, keyset{timeColumn: "created_at", idColumn: "id"},
		func(transaction model.WalletTransaction) timeCursor {
			return timeCursor{Time: transaction.CreatedAt, ID: transaction.ID}
		})
}

// grantJoiningBonus credits the bonus unless the worker's phone number has ever received it.
func grantJoiningBonus(tx *gorm.DB, workerID uuid.UUID) (granted bool, err error) {
	result := tx.Exec(`
		UPDATE phone_records SET bonus_used = true
		WHERE NOT bonus_used AND phone_hash = (SELECT phone_hash FROM users WHERE id = ?)`, workerID)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, creditWallet(tx, workerID, model.WalletTransactionJoiningBonus, model.JoiningBonusRupees)
}

func hasJoiningBonus(tx *gorm.DB, workerID uuid.UUID) (hasBonus bool, err error) {
	err = tx.Raw("SELECT EXISTS (SELECT FROM wallet_transactions WHERE worker_id = ? AND type = 'joining_bonus')",
		workerID).Scan(&hasBonus).Error
	return hasBonus, err
}

func creditWallet(tx *gorm.DB, workerID uuid.UUID, cause model.WalletTransactionType, rupees int) error {
	return tx.Create(&model.WalletTransaction{ID: model.NewID(), WorkerID: workerID, Type: cause, Amount: rupees}).Error
}
