package systemtest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout only bounds a failing test. It asserts nothing about speed.
	WaitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls condition on the test's goroutine, and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(WaitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
