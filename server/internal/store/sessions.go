package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

// CreateSession signs in the worker of phone, and registers the number when it is new. A nil
// language keeps the stored one.
func (s *Store) CreateSession(ctx context.Context, phone string, language *model.Language) (model.Session, error) {
	sessionID := uuid.New()
	err := s.transact(ctx, func(tx *gorm.DB) error {
		user, err := s.registerActiveUser(tx, phone, model.AppKindWorker)
		if err != nil {
			return err
		}
		if language != nil {
			if err := tx.Model(&user).Update("language", *language).Error; err != nil {
				return err
			}
		}
		now := tx.NowFunc()
		return tx.Exec("INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES (?, ?, ?, ?)",
			sessionID, user.ID, now, now.Add(sessionLifetime)).Error
	})
	if err != nil {
		return model.Session{}, err
	}
	return s.GetSession(ctx, sessionID)
}

// GetSession returns a session with its account state, or model.ErrSessionExpired. It runs on
// every worker request.
func (s *Store) GetSession(ctx context.Context, sessionID uuid.UUID) (model.Session, error) {
	session := model.Session{ID: sessionID}
	var lat, lng *float64
	err := s.pool.QueryRow(ctx, `
		SELECT sessions.user_id, sessions.expires_at, users.status = 'suspended', profile.lat, profile.lng
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN worker_profiles profile ON profile.user_id = sessions.user_id
		WHERE sessions.id = $1 AND sessions.expires_at > $2 AND users.status <> 'deleted'`,
		[16]byte(sessionID), s.now(),
	).Scan((*[16]byte)(&session.UserID), &session.ExpiresAt, &session.Suspended, &lat, &lng)
	if isNotFound(err) {
		return model.Session{}, model.ErrSessionExpired
	}
	if lat != nil && lng != nil {
		session.Home = &model.Position{Lat: *lat, Lng: *lng}
	}
	return session, err
}

// DeleteSession revokes a session. A foreign key removes its device token.
func (s *Store) DeleteSession(ctx context.Context, session model.Session) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM sessions WHERE id = ?", session.ID).Error; err != nil {
			return err
		}
		return publishUpdate(tx, session.UserID, model.LiveSession)
	})
}
