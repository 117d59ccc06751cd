// Package notify delivers push messages and the moderators' mail from the outbox in PostgreSQL.
package notify

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// ErrTokenInvalid reports that a device token will never be valid again.
var ErrTokenInvalid = errors.New("device token is unregistered or invalid")

// PushSender sends a push message to one device. Any error but ErrTokenInvalid is retried.
type PushSender interface {
	Send(ctx context.Context, token string, payload PushPayload) error
}

// PushPayload is a push message. It holds no personal data.
type PushPayload struct {
	Platform model.Platform `json:"platform"`
	Title    string         `json:"title"`
	Body     string         `json:"body"`
	Data     PushData       `json:"data"`
}

// PushData is the PushData schema of openapi.yaml.
type PushData struct {
	NotificationID uuid.UUID              `json:"notificationId"`
	Type           model.NotificationType `json:"type"`
	JobID          *uuid.UUID             `json:"jobId,omitempty"`
}

// MailSender sends a plain-text mail to the moderators. Any error is retried.
type MailSender interface {
	Send(ctx context.Context, mail Mail) error
}

// Mail is a plain-text mail.
type Mail struct {
	Subject string
	Body    string
}
