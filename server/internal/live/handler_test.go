package live_test

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/live"
	"rozkaam/server/internal/model"
)

var onlySession = []model.LiveResource{model.LiveSession}

func TestUpdateReachesEveryConnectionOfItsUser(t *testing.T) {
	f := startFixture(t)
	session := f.createSession()
	first, second := f.connect(session), f.connect(session)

	f.publish(session, model.LiveWallet)

	assert.Equal(t, []model.LiveResource{model.LiveWallet}, readResources(t, first))
	assert.Equal(t, []model.LiveResource{model.LiveWallet}, readResources(t, second))
}

func TestUpdateDoesNotReachAnotherUser(t *testing.T) {
	f := startFixture(t)
	session := f.createSession()
	socket := f.connect(session)

	f.publish(f.createSession(), model.LiveWallet)
	f.publish(session, model.LiveJobs)

	assert.Equal(t, []model.LiveResource{model.LiveJobs}, readResources(t, socket))
}

func TestInvalidateAllSendsEveryResource(t *testing.T) {
	f := startFixture(t)
	socket := f.connect(f.createSession())

	f.hub.InvalidateAll()

	assert.Equal(t, model.LiveResources, readResources(t, socket))
}

func TestBadFirstMessageClosesTheConnection(t *testing.T) {
	f := startFixture(t)
	for message, expectedCode := range map[string]int{
		`{"token": "unknown"}`: live.CloseSessionExpired,
		`{}`:                   live.CloseSessionExpired,
		`token`:                websocket.ClosePolicyViolation,
		`{"token": "` + strings.Repeat("x", 2100) + `"}`: websocket.CloseMessageTooBig,
	} {
		socket := f.dial()

		require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(message)))

		assert.Equal(t, expectedCode, readCloseCode(t, socket), "%.30s", message)
	}
}

func TestConnectionWithoutAuthenticationTimesOut(t *testing.T) {
	f := startFixture(t, func(handler *live.Handler) { handler.AuthenticationTimeout = time.Millisecond })

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, f.dial()))
}

func TestDatabaseErrorIsNotReportedAsAnExpiredSession(t *testing.T) {
	f := startFixture(t, func(handler *live.Handler) {
		handler.Authenticate = func(context.Context, string) (model.Session, error) {
			return model.Session{}, errors.New("connection refused")
		}
	})
	socket := f.dial()

	require.NoError(t, socket.WriteJSON(map[string]string{"token": "token"}))

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, socket))
}

func TestRevokedSessionIsToldAndClosed(t *testing.T) {
	f := startFixture(t)
	session := f.createSession()
	socket := f.connect(session)

	f.sessions.Clear()
	f.publish(session, model.LiveWallet)

	assert.Equal(t, onlySession, readResources(t, socket))
	assert.Equal(t, live.CloseSessionExpired, readCloseCode(t, socket))
}

func TestExpiredSessionIsClosedWithoutAnUpdate(t *testing.T) {
	f := startFixture(t, func(handler *live.Handler) {
		handler.PingInterval = 500 * time.Millisecond
		handler.Now = func() time.Time { return time.Now().Add(2 * time.Hour) }
	})
	session := f.createSession()
	socket := f.connect(session)
	f.publish(session, model.LiveJobs)
	readResources(t, socket)

	f.sessions.Clear()

	assert.Equal(t, onlySession, readResources(t, socket))
	assert.Equal(t, live.CloseSessionExpired, readCloseCode(t, socket))
}

func TestSuspendedUserGetsOnlyTheSessionResource(t *testing.T) {
	f := startFixture(t)
	session := f.createSession()
	socket := f.connect(session)

	session.Suspended = true
	f.saveSession(session)
	f.publish(session, model.LiveWallet)

	assert.Equal(t, onlySession, readResources(t, socket))
}

func TestConnectionOverTheLimitReplacesTheOldest(t *testing.T) {
	f := startFixture(t)
	session := f.createSession()
	oldest := f.connect(session)

	for range live.MaxConnectionsPerUser {
		f.connect(session)
	}

	assert.Equal(t, live.CloseReplaced, readCloseCode(t, oldest))
}

func TestClientThatIgnoresPingsIsDisconnected(t *testing.T) {
	f := startFixture(t, func(handler *live.Handler) { handler.PingInterval = 10 * time.Millisecond })
	socket := f.connect(f.createSession())

	socket.SetPingHandler(func(string) error { return nil })

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestShutdownClosesConnections(t *testing.T) {
	shuttingDown := make(chan struct{})
	f := startFixture(t, func(handler *live.Handler) { handler.ShuttingDown = shuttingDown })
	socket := f.connect(f.createSession())

	close(shuttingDown)

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}
