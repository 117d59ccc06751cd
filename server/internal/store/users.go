package store

import (
	"crypto/hmac"
	"crypto/sha256"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// phoneRecord outlives account deletion. It holds no user ID.
type phoneRecord struct {
	PhoneHash []byte
	AppKind   model.AppKind
	Suspended bool
}

// hashIdentifier returns the HMAC under which a phone number or an IP address is stored.
func (s *Store) hashIdentifier(identifier string) []byte {
	mac := hmac.New(sha256.New, s.phoneHashKey)
	mac.Write([]byte(identifier))
	return mac.Sum(nil)
}

// registerUser returns the locked user of phone, and creates it when there is none. A new user
// inherits the suspension of the phone record. A number of another app is model.ErrOtherApp.
func (s *Store) registerUser(tx *gorm.DB, phone string, appKind model.AppKind) (model.User, error) {
	record := phoneRecord{PhoneHash: s.hashIdentifier(phone), AppKind: appKind}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&record).Error; err != nil {
		return model.User{}, err
	}
	if err := tx.Take(&record, "phone_hash = ?", record.PhoneHash).Error; err != nil {
		return model.User{}, err
	}
	if record.AppKind != appKind {
		return model.User{}, model.ErrOtherApp
	}
	status := model.UserStatusActive
	if record.Suspended {
		status = model.UserStatusSuspended
	}

	// The advisory lock covers the case in which there is no user row to lock yet.
	if err := lockAdvisoryKey(tx, phone); err != nil {
		return model.User{}, err
	}
	var user model.User
	err := tx.Clauses(forUpdate).Take(&user, "phone = ?", phone).Error
	if isNotFound(err) {
		err = tx.Raw(`
			INSERT INTO users (id, phone, phone_hash, app_kind, status, created_at)
			VALUES (@id, @phone, @hash, @kind, @status, @now) RETURNING *`,
			map[string]any{
				"id": uuid.New(), "phone": phone, "hash": record.PhoneHash,
				"kind": appKind, "status": status, "now": tx.NowFunc(),
			}).Scan(&user).Error
	}
	return user, err
}

// registerActiveUser is registerUser that returns model.ErrAccountSuspended for a suspended user.
func (s *Store) registerActiveUser(tx *gorm.DB, phone string, appKind model.AppKind) (model.User, error) {
	user, err := s.registerUser(tx, phone, appKind)
	if err == nil && user.Status == model.UserStatusSuspended {
		return model.User{}, model.ErrAccountSuspended
	}
	return user, err
}
