package fakes

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"rozkaam/server/internal/notify"
)

// PushSender implements notify.PushSender. It logs and records each message and sends nothing.
type PushSender struct {
	logger *slog.Logger

	mutex           sync.Mutex
	messagesByToken map[string][]notify.PushPayload
	sendError       error
}

// NewPushSender returns a PushSender that logs to logger.
func NewPushSender(logger *slog.Logger) *PushSender {
	return &PushSender{logger: logger, messagesByToken: map[string][]notify.PushPayload{}}
}

// Send implements notify.PushSender.
func (sender *PushSender) Send(ctx context.Context, token string, payload notify.PushPayload) error {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	if sender.sendError != nil {
		return sender.sendError
	}
	sender.messagesByToken[token] = append(sender.messagesByToken[token], payload)
	sender.logger.InfoContext(ctx, "push", "title", payload.Title, "body", payload.Body)
	return nil
}

// SetSendError makes every send fail with err. nil restores delivery.
func (sender *PushSender) SetSendError(err error) {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	sender.sendError = err
}

// ListMessages returns the messages to token, oldest first.
func (sender *PushSender) ListMessages(token string) []notify.PushPayload {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	return append([]notify.PushPayload{}, sender.messagesByToken[token]...)
}

// ServeHTTP answers GET /dev/push?token= with {items}.
func (sender *PushSender) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writeJSON(writer, map[string]any{"items": sender.ListMessages(request.URL.Query().Get("token"))})
}
