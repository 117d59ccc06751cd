package apitest

import (
	"sync"
	"time"

	"rozkaam/server/internal/model"
)

// StartTime is the initial time of every Server: 11:00 in India.
var StartTime = time.Date(2027, time.January, 11, 11, 0, 0, 0, model.IndiaTimeZone)

// Clock is a clock that only a test moves.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set sets the current time.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

// Advance adds duration to the current time.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
