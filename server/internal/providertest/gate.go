// Package providertest has loopback servers that speak the protocols of the outside providers.
package providertest

import (
	"context"
	"sync/atomic"
)

// Gate makes a server stall. The zero value lets every request pass.
type Gate struct {
	isStalled    atomic.Bool
	stalledCount atomic.Int64
}

// SetStalled selects whether new requests stall. A request that has stalled never gets a response.
func (gate *Gate) SetStalled(isStalled bool) {
	gate.isStalled.Store(isStalled)
}

// CountStalled returns the number of requests that have stalled.
func (gate *Gate) CountStalled() int {
	return int(gate.stalledCount.Load())
}

// Pass returns true at once, or blocks until ctx is done and returns false.
func (gate *Gate) Pass(ctx context.Context) bool {
	if !gate.isStalled.Load() {
		return true
	}
	gate.stalledCount.Add(1)
	<-ctx.Done()
	return false
}
