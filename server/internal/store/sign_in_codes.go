package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

type signInCode struct {
	PhoneHash    []byte `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// SaveSignInCode stores the hash of a new code for phone, which replaces any earlier code.
func (s *Store) SaveSignInCode(ctx context.Context, phone string, codeHash []byte, lifetime time.Duration) error {
	now := s.now()
	code := signInCode{PhoneHash: s.hashIdentifier(phone), CodeHash: codeHash, CreatedAt: now, ExpiresAt: now.Add(lifetime)}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "phone_hash"}},
		DoUpdates: clause.AssignmentColumns([]string{"code_hash", "attempt_count", "created_at", "expires_at"}),
	}).Create(&code).Error
}

// CountSignInAttempt uses one attempt of the code of phone and returns the code's hash. Without a
// code that is unexpired and has attempts left it returns model.ErrInvalidCode.
func (s *Store) CountSignInAttempt(ctx context.Context, phone string, maxAttempts int) ([]byte, error) {
	var code signInCode
	result := s.db.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE phone_hash = ? AND attempt_count < ? AND expires_at > ?
		RETURNING code_hash`, s.hashIdentifier(phone), maxAttempts, s.now()).Scan(&code)
	if result.Error == nil && result.RowsAffected == 0 {
		return nil, model.ErrInvalidCode
	}
	return code.CodeHash, result.Error
}

// ConsumeSignInCode deletes the code and resets resendLimit. Of concurrent callers one succeeds
// and the others get model.ErrInvalidCode.
func (s *Store) ConsumeSignInCode(ctx context.Context, phone string, codeHash []byte, resendLimit model.RateLimit) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		result := tx.Delete(&signInCode{}, "phone_hash = ? AND code_hash = ?", s.hashIdentifier(phone), codeHash)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return model.ErrInvalidCode
		}
		return tx.Delete(&rateLimitEvent{}, "bucket = ?", s.getBucket(resendLimit)).Error
	})
}
