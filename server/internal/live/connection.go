package live

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"rozkaam/server/internal/model"
)

const sessionCheckTimeout = 5 * time.Second

// authenticationMessage and updateMessage are LiveAuthentication and LiveUpdate in openapi.yaml.
type (
	authenticationMessage struct {
		Token string `json:"token"`
	}
	updateMessage struct {
		Resources []model.LiveResource `json:"resources"`
	}
)

// connection is one client's WebSocket.
type connection struct {
	*Handler
	socket  *websocket.Conn
	token   string
	session model.Session
}

// serve authenticates the client and forwards its updates. It returns the close code.
func (client *connection) serve(ctx context.Context) int {
	if err := client.readToken(); err != nil {
		return websocket.ClosePolicyViolation
	}
	if err := client.refreshSession(ctx); err != nil {
		return getCloseCode(err)
	}
	subscriber := client.Hub.subscribe(client.session.UserID)
	defer client.Hub.unsubscribe(subscriber)
	client.Connections.Inc()
	defer client.Connections.Dec()

	if err := client.confirmSubscription(ctx); err != nil {
		return getCloseCode(err)
	}
	return client.forwardUpdates(ctx, subscriber)
}

// confirmSubscription checks the session again, to find a sign-out or suspension that was published
// before the subscription. It then sends the empty update that confirms the connection.
func (client *connection) confirmSubscription(ctx context.Context) error {
	if err := client.refreshSession(ctx); err != nil {
		return err
	}
	if err := client.writeResources(); err != nil || !client.session.Suspended {
		return err
	}
	return client.writeResources(model.LiveSession)
}

func (client *connection) forwardUpdates(ctx context.Context, subscriber *subscription) int {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		client.readUntilDisconnected()
	}()
	pings := time.NewTicker(client.PingInterval)
	defer pings.Stop()

	for {
		var err error
		select {
		case <-subscriber.changed:
			err = client.sendUpdate(ctx, client.Hub.takePending(subscriber))
		case <-pings.C:
			err = client.ping(ctx)
		case <-subscriber.replaced:
			return CloseReplaced
		case <-client.ShuttingDown:
			return websocket.CloseGoingAway
		case <-disconnected:
			return websocket.CloseGoingAway
		}
		if err != nil {
			return getCloseCode(err)
		}
	}
}

func (client *connection) readToken() error {
	if err := client.socket.SetReadDeadline(time.Now().Add(client.AuthenticationTimeout)); err != nil {
		return err
	}
	var message authenticationMessage
	err := client.socket.ReadJSON(&message)
	client.token = message.Token
	return err
}

// readUntilDisconnected processes pongs and the close frame, and discards further messages.
func (client *connection) readUntilDisconnected() {
	extendDeadline := func(string) error {
		return client.socket.SetReadDeadline(time.Now().Add(client.PingInterval * 5 / 2))
	}
	client.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = client.socket.NextReader()
	}
}

func (client *connection) refreshSession(ctx context.Context) (err error) {
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	client.session, err = client.Authenticate(ctx, client.token)
	return err
}

// sendUpdate checks the session, then sends resources. A revoked or suspended session gets only
// model.LiveSession.
func (client *connection) sendUpdate(ctx context.Context, resources []model.LiveResource) error {
	err := client.refreshSession(ctx)
	switch {
	case errors.Is(err, model.ErrSessionExpired):
		return errors.Join(err, client.writeResources(model.LiveSession))
	case err != nil:
		return err
	case client.session.Suspended:
		return client.writeResources(model.LiveSession)
	case len(resources) == 0:
		return nil
	default:
		return client.writeResources(resources...)
	}
}

// ping also ends the connection of an expired session, for which no update is published.
func (client *connection) ping(ctx context.Context) error {
	if !client.Now().Before(client.session.ExpiresAt) {
		return client.sendUpdate(ctx, nil)
	}
	return client.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

func (client *connection) writeResources(resources ...model.LiveResource) error {
	if err := client.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return client.socket.WriteJSON(updateMessage{Resources: append([]model.LiveResource{}, resources...)})
}

func getCloseCode(err error) int {
	if errors.Is(err, model.ErrSessionExpired) {
		return CloseSessionExpired
	}
	return websocket.CloseTryAgainLater
}
