package live_test

import (
	"context"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/live"
	"rozkaam/server/internal/model"
)

const readTimeout = 30 * time.Second

// fixture is a live.Handler whose sessions the test controls.
type fixture struct {
	t        *testing.T
	url      string
	hub      *live.Hub
	sessions sync.Map
}

func startFixture(t *testing.T, configure ...func(*live.Handler)) *fixture {
	t.Parallel()
	f := &fixture{t: t, hub: &live.Hub{}}
	handler := &live.Handler{
		Hub:                   f.hub,
		Authenticate:          f.authenticate,
		Now:                   time.Now,
		Connections:           prometheus.NewGauge(prometheus.GaugeOpts{Name: "connections"}),
		ShuttingDown:          t.Context().Done(),
		AuthenticationTimeout: live.AuthenticationTimeout,
		PingInterval:          live.PingInterval,
	}
	for _, apply := range configure {
		apply(handler)
	}
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	f.url = strings.Replace(server.URL, "http", "ws", 1)
	return f
}

func (f *fixture) authenticate(_ context.Context, token string) (model.Session, error) {
	session, found := f.sessions.Load(token)
	if !found {
		return model.Session{}, model.ErrSessionExpired
	}
	return session.(model.Session), nil
}

// createSession returns a session whose token is its ID.
func (f *fixture) createSession() model.Session {
	session := model.Session{ID: uuid.New(), UserID: uuid.New(), ExpiresAt: time.Now().Add(time.Hour)}
	f.saveSession(session)
	return session
}

func (f *fixture) saveSession(session model.Session) {
	f.sessions.Store(session.ID.String(), session)
}

func (f *fixture) dial() *websocket.Conn {
	socket, response, err := websocket.DefaultDialer.Dial(f.url, nil)
	require.NoError(f.t, err)
	response.Body.Close()
	f.t.Cleanup(func() { socket.Close() })
	require.NoError(f.t, socket.SetReadDeadline(time.Now().Add(readTimeout)))
	return socket
}

// connect returns a socket that has read the confirmation.
func (f *fixture) connect(session model.Session) *websocket.Conn {
	socket := f.dial()
	require.NoError(f.t, socket.WriteJSON(map[string]any{"token": session.ID}))
	_, confirmation, err := socket.ReadMessage()
	require.NoError(f.t, err)
	require.JSONEq(f.t, `{"resources": []}`, string(confirmation))
	return socket
}

func (f *fixture) publish(session model.Session, resources ...model.LiveResource) {
	f.hub.Publish(model.LiveUpdate{UserID: session.UserID, Resources: resources})
}

func readResources(t *testing.T, socket *websocket.Conn) []model.LiveResource {
	t.Helper()
	var update model.LiveUpdate
	require.NoError(t, socket.ReadJSON(&update))
	return update.Resources
}

func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}
