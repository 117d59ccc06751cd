package live

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"

	"rozkaam/server/internal/model"
)

// The application's close codes. A client must not reconnect by itself after either.
const (
	CloseSessionExpired = 4401
	CloseReplaced       = 4429
)

// The production values of the Handler fields with these names.
const (
	AuthenticationTimeout = 10 * time.Second
	PingInterval          = 45 * time.Second
)

const (
	maxMessageBytes = 2048
	bufferBytes     = 512
	writeTimeout    = 10 * time.Second
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   bufferBytes,
	WriteBufferSize:  bufferBytes,
	// The credential is a message and not a cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Handler serves GET /live. Every field is required.
type Handler struct {
	Hub *Hub
	// Authenticate returns the session of token, or model.ErrSessionExpired.
	Authenticate func(ctx context.Context, token string) (model.Session, error)
	Now          func() time.Time
	Connections  prometheus.Gauge
	// ShuttingDown closes every connection when it is closed.
	ShuttingDown <-chan struct{}
	// AuthenticationTimeout bounds the wait for the client's first message.
	AuthenticationTimeout time.Duration
	// PingInterval is the period of pings. A client that misses two is disconnected.
	PingInterval time.Duration
}

// ServeHTTP upgrades the request and serves the connection until it ends.
func (handler *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the HTTP error.
	}
	defer socket.Close()
	socket.SetReadLimit(maxMessageBytes)

	client := &connection{Handler: handler, socket: socket}
	closeCode := client.serve(request.Context())
	// The peer may be gone already, and the socket is closed either way.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""),
		time.Now().Add(writeTimeout))
}
