package fakes

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"rozkaam/server/internal/model"
)

// SMSMessage is a message that SMSGateway recorded.
type SMSMessage struct {
	Code     string
	Language model.Language
}

// SMSGateway implements auth.SMSGateway. It logs each code and sends nothing.
type SMSGateway struct {
	logger *slog.Logger

	mutex         sync.Mutex
	latestByPhone map[string]SMSMessage
	sendError     error
}

// NewSMSGateway returns an SMSGateway that logs to logger.
func NewSMSGateway(logger *slog.Logger) *SMSGateway {
	return &SMSGateway{logger: logger, latestByPhone: map[string]SMSMessage{}}
}

// SendSignInCode implements auth.SMSGateway.
func (g *SMSGateway) SendSignInCode(ctx context.Context, phone, code string, language model.Language) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.sendError != nil {
		return g.sendError
	}
	g.latestByPhone[phone] = SMSMessage{Code: code, Language: language}
	g.logger.InfoContext(ctx, "sign-in code", "phone", phone, "code", code)
	return nil
}

// SetSendError makes every send fail with err. nil restores delivery.
func (g *SMSGateway) SetSendError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.sendError = err
}

// GetLatestMessage returns the latest message to typedPhone.
func (g *SMSGateway) GetLatestMessage(typedPhone string) (message SMSMessage, found bool) {
	phone, err := model.ParsePhone("phone", typedPhone)
	if err != nil {
		return SMSMessage{}, false
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	message, found = g.latestByPhone[phone]
	return message, found
}

// ServeHTTP answers GET /dev/sms?phone= with the latest code as {code}.
func (g *SMSGateway) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	message, found := g.GetLatestMessage(r.URL.Query().Get("phone"))
	if !found {
		http.Error(w, "no code was sent to this phone", http.StatusNotFound)
		return
	}
	writeJSON(w, map[string]string{"code": message.Code})
}
