package systemtest

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
)

// LiveSocket is an authenticated connection to GET /live.
type LiveSocket struct {
	conn *websocket.Conn
	t    testing.TB
}

// ConnectLive authenticates with token and reads the confirmation.
func ConnectLive(t testing.TB, baseURL, token string) LiveSocket {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(t, conn.WriteJSON(map[string]string{"token": token}))
	var confirmation model.LiveUpdate
	require.NoError(t, conn.ReadJSON(&confirmation))
	require.Empty(t, confirmation.Resources)
	return LiveSocket{conn: conn, t: t}
}

// RequireUpdate reads updates until one names resource.
func (socket LiveSocket) RequireUpdate(resource model.LiveResource) {
	socket.t.Helper()
	var update model.LiveUpdate
	for !slices.Contains(update.Resources, resource) {
		require.NoError(socket.t, socket.conn.ReadJSON(&update), "no update named %s", resource)
	}
}

// RequireClose reads updates until the server closes the connection with closeCode.
func (socket LiveSocket) RequireClose(closeCode int) {
	socket.t.Helper()
	var err error
	for err == nil {
		_, _, err = socket.conn.ReadMessage()
	}
	require.True(socket.t, websocket.IsCloseError(err, closeCode), "expected close code %d, got %v", closeCode, err)
}
