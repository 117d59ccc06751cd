package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// applyReferral links referredID to the active owner of typedCode, and rewards and notifies the
// owner. An invalid, unknown or own code applies nothing and is not an error.
func applyReferral(tx *gorm.DB, referredID uuid.UUID, typedCode string, rewardRupees int) error {
	code, ok := model.ParseInviteCode(typedCode)
	if !ok {
		return nil
	}
	var referrer model.User
	err := tx.Clauses(forShare).Take(&referrer,
		"id = (SELECT user_id FROM worker_profiles WHERE invite_code = ?) AND id <> ? AND status = 'active'",
		code, referredID).Error
	if isNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}

	err = tx.Exec("INSERT INTO referrals (id, referrer_id, referred_id, created_at) VALUES (?, ?, ?, ?)",
		model.NewID(), referrer.ID, referredID, tx.NowFunc()).Error
	if err != nil {
		return err
	}
	if rewardRupees > 0 {
		if err := creditWallet(tx, referrer.ID, model.WalletTransactionReferral, rewardRupees); err != nil {
			return err
		}
	}
	notification := model.Notification{UserID: referrer.ID, Type: model.NotificationReferral}
	if err := recordNotification(tx, notification); err != nil {
		return err
	}
	return publishUpdate(tx, referrer.ID, model.LiveWallet)
}

// isReferredByCode reports whether the owner of typedCode is the referrer of referredID.
func isReferredByCode(tx *gorm.DB, referredID uuid.UUID, typedCode string) (isReferred bool, err error) {
	code, ok := model.ParseInviteCode(typedCode)
	if !ok {
		return false, nil
	}
	err = tx.Raw(`SELECT EXISTS (
		SELECT FROM referrals JOIN worker_profiles ON user_id = referrer_id WHERE referred_id = ? AND invite_code = ?)`,
		referredID, code).Scan(&isReferred).Error
	return isReferred, err
}
