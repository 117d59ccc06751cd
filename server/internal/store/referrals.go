package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// applyReferral links referredID to the active owner of typedCode, and rewards and notifies the
// owner. An invalid, unknown or own code applies nothing and is not an error.
func applyReferral(tx *gorm.DB, referredID uuid.UUID, typedCode string, rewardRupees int) (applied bool, err error) {
	code, ok := model.ParseInviteCode(typedCode)
	if !ok {
		return false, nil
	}
	var referrer model.User
	err = tx.Clauses(forShare).Take(&referrer,
		"id = (SELECT user_id FROM worker_profiles WHERE invite_code = ?) AND id <> ? AND status = 'active'",
		code, referredID).Error
	if isNotFound(err) {
		return false, nil
	}
	if err != nil {
		return false, err
	}

	err = tx.Exec("INSERT INTO referrals (id, referrer_id, referred_id, created_at) VALUES (?, ?, ?, ?)",
		model.NewID(), referrer.ID, referredID, tx.NowFunc()).Error
	if err != nil {
		return false, err
	}
	if rewardRupees > 0 {
		if err := creditWallet(tx, referrer.ID, model.WalletTransactionReferral, rewardRupees); err != nil {
			return false, err
		}
	}
	notification := model.Notification{UserID: referrer.ID, Type: model.NotificationReferral, CreatedAt: tx.NowFunc()}
	if err := recordNotification(tx, notification); err != nil {
		return false, err
	}
	return true, publishUpdate(tx, referrer.ID, model.LiveWallet)
}
