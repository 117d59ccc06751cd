package auth

import (
	"context"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// SignToken returns the JWT that names session.
func SignToken(secret []byte, session model.Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(secret)
}

// Authenticate returns the session that token names, or model.ErrSessionExpired. The session of
// a suspended user is returned too, with Suspended set.
func (s *Service) Authenticate(ctx context.Context, token string) (model.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.config.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.config.Now),
	)
	if err != nil {
		return model.Session{}, model.ErrSessionExpired
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return model.Session{}, model.ErrSessionExpired
	}
	return s.config.Store.GetSession(ctx, sessionID)
}
