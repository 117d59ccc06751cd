package systemtest

import (
	"net"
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

// FindFreePort returns a loopback port on which nothing listens.
func FindFreePort(t testing.TB) int {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}
