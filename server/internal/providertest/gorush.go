package providertest

import (
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"sync"
	"testing"

	"rozkaam/server/internal/notify"
)

// AndroidPush is the data of an FCM message that a GorushServer has accepted.
type AndroidPush struct {
	Title   string          `json:"title"`
	Message string          `json:"message"`
	Body    notify.PushData `json:"body"`
}

// GorushServer answers like Gorush in synchronous mode.
type GorushServer struct {
	URL  string
	Gate Gate

	mutex         sync.Mutex
	pushesByToken map[string][]AndroidPush
}

// StartGorushServer starts a GorushServer that stops after the test.
func StartGorushServer(t testing.TB) *GorushServer {
	gorush := &GorushServer{pushesByToken: map[string][]AndroidPush{}}
	gorush.URL = startHTTPServer(t, &gorush.Gate, func(writer http.ResponseWriter, _ *http.Request, body []byte) {
		var request struct {
			Notifications [1]struct {
				Tokens [1]string
				Data   AndroidPush
			}
		}
		if err := json.Unmarshal(body, &request); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		token, push := request.Notifications[0].Tokens[0], request.Notifications[0].Data
		gorush.mutex.Lock()
		defer gorush.mutex.Unlock()
		gorush.pushesByToken[token] = append(gorush.pushesByToken[token], push)
		_, _ = io.WriteString(writer, `{"counts": 1, "logs": [], "success": "ok"}`)
	})
	return gorush
}

// ListPushes returns the messages to token, oldest first.
func (gorush *GorushServer) ListPushes(token string) []AndroidPush {
	gorush.mutex.Lock()
	defer gorush.mutex.Unlock()
	return slices.Clone(gorush.pushesByToken[token])
}
