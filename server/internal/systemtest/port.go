package systemtest

import (
	"fmt"
	"net"
	"os"
	"sync/atomic"
	"testing"
)

// The ports are below the ephemeral range, from which an outgoing connection could take a port
// while its server is starting or restarting. Each test process starts at its own block.
const (
	firstPort       = 20_000
	portCount       = 12_000
	portsPerProcess = 60
)

var triedPortCount atomic.Int64

// FindFreePort returns a loopback port on which nothing listens and that no earlier call returned.
func FindFreePort(t testing.TB) int {
	t.Helper()
	for range portsPerProcess {
		port := firstPort + (os.Getpid()*portsPerProcess+int(triedPortCount.Add(1)))%portCount
		listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", fmt.Sprint("127.0.0.1:", port))
		if err == nil {
			listener.Close()
			return port
		}
	}
	t.Fatalf("%d consecutive loopback ports are in use", portsPerProcess)
	return 0
}
