package api

import (
	"context"
	"fmt"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

type (
	sessionContextKey struct{}
	apiKeyContextKey  struct{}
)

var allowedWhileSuspended = map[string]bool{
	"POST /auth/sign-out": true,
	"DELETE /account":     true,
}

var allowedWithoutProfile = map[string]bool{
	"POST /auth/sign-out":      true,
	"DELETE /account":          true,
	"GET /profile":             true,
	"POST /profile":            true,
	"GET /settings":            true,
	"PATCH /settings":          true,
	"GET /localities":          true,
	"POST /localities/nearest": true,
	"PUT /device-token":        true,
	"GET /jobs":                true,
	"GET /jobs/count":          true,
}

// authenticate enforces the operation's security scheme and stores the caller in the context.
func (h *handler) authenticate(operations operationTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		var err error
		switch scheme := operations[getOperationKey(c)].securityScheme; scheme {
		case "":
		case "workerSession":
			err = h.authenticateWorker(c)
		case "partnerKey":
			err = h.authenticateAPIKey(c, model.APIKeyRolePartner)
		case "moderatorKey":
			err = h.authenticateAPIKey(c, model.APIKeyRoleModerator)
		default:
			err = fmt.Errorf("unknown security scheme %q", scheme)
		}
		if err != nil {
			writeError(c, err)
		}
	}
}

func (h *handler) authenticateWorker(c *gin.Context) error {
	session, err := h.Auth.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	if session.Suspended && !allowedWhileSuspended[getOperationKey(c)] {
		return model.ErrAccountSuspended
	}
	if session.Home == nil && !allowedWithoutProfile[getOperationKey(c)] {
		return model.ErrProfileRequired
	}
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), sessionContextKey{}, session))
	return nil
}

func (h *handler) authenticateAPIKey(c *gin.Context, role model.APIKeyRole) error {
	key, err := h.Store.AuthenticateAPIKey(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	if key.Role != role {
		return model.ErrForbidden
	}
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), apiKeyContextKey{}, key))
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// getSession returns the caller of a workerSession operation.
func getSession(ctx context.Context) model.Session {
	return ctx.Value(sessionContextKey{}).(model.Session)
}

// getWorkerID returns the user ID of the caller of a workerSession operation.
func getWorkerID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

// getAPIKey returns the caller of a partnerKey or moderatorKey operation.
func getAPIKey(ctx context.Context) model.APIKey {
	return ctx.Value(apiKeyContextKey{}).(model.APIKey)
}
