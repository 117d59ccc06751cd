// Package live tells open apps over a WebSocket which resources to refetch.
package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// MaxConnectionsPerUser applies to each server instance. A new connection replaces the oldest,
// because a phone that loses signal leaves its connection behind.
const MaxConnectionsPerUser = 5

// Hub routes updates to the connections of this server instance. The zero value is ready to use.
type Hub struct {
	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*subscription
}

// subscription merges the updates that its connection has not sent yet, so that a slow client
// neither blocks the hub nor grows a queue.
type subscription struct {
	userID uuid.UUID
	// pending is guarded by the hub's mutex.
	pending  []model.LiveResource
	changed  chan struct{}
	replaced chan struct{}
}

// Publish passes update to each connection of its user. It does not block.
func (hub *Hub) Publish(update model.LiveUpdate) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, subscriber := range hub.subscriptions[update.UserID] {
		subscriber.addPending(update.Resources)
	}
}

// InvalidateAll tells every connection to refetch every resource.
func (hub *Hub) InvalidateAll() {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, subscribers := range hub.subscriptions {
		for _, subscriber := range subscribers {
			subscriber.addPending(model.LiveResources)
		}
	}
}

func (hub *Hub) subscribe(userID uuid.UUID) *subscription {
	subscriber := &subscription{userID: userID, changed: make(chan struct{}, 1), replaced: make(chan struct{})}
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.subscriptions == nil {
		hub.subscriptions = make(map[uuid.UUID][]*subscription)
	}
	subscribers := hub.subscriptions[userID]
	if len(subscribers) == MaxConnectionsPerUser {
		close(subscribers[0].replaced)
		subscribers = subscribers[1:]
	}
	hub.subscriptions[userID] = append(subscribers, subscriber)
	return subscriber
}

func (hub *Hub) unsubscribe(subscriber *subscription) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	remaining := slices.DeleteFunc(hub.subscriptions[subscriber.userID],
		func(other *subscription) bool { return other == subscriber })
	if len(remaining) == 0 {
		delete(hub.subscriptions, subscriber.userID)
		return
	}
	hub.subscriptions[subscriber.userID] = remaining
}

func (hub *Hub) takePending(subscriber *subscription) []model.LiveResource {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	pending := subscriber.pending
	subscriber.pending = nil
	return pending
}

func (subscriber *subscription) addPending(resources []model.LiveResource) {
	for _, resource := range resources {
		if !slices.Contains(subscriber.pending, resource) {
			subscriber.pending = append(subscriber.pending, resource)
		}
	}
	select {
	case subscriber.changed <- struct{}{}:
	default:
	}
}
