//go:build unix

package faulttest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/systemtest"
)

// redisServer is a Redis of one test. It has no persistence, so a restart loses every task.
type redisServer struct {
	url string

	t       *testing.T
	port    int
	process *systemtest.Process
}

func startRedis(t *testing.T) *redisServer {
	if _, err := exec.LookPath("redis-server"); err != nil {
		t.Skip("the fault tests need redis-server on PATH")
	}
	server := &redisServer{t: t, port: systemtest.FindFreePort(t)}
	server.url = fmt.Sprint("redis://127.0.0.1:", server.port)
	server.start()
	return server
}

func (server *redisServer) start() {
	command := exec.CommandContext(context.Background(), "redis-server",
		"--bind", "127.0.0.1", "--port", strconv.Itoa(server.port), "--save", "", "--dir", server.t.TempDir())
	server.process = systemtest.StartProcess(server.t, command, os.Kill)
	systemtest.WaitUntil(server.t, "Redis accepts connections", func() bool {
		require.False(server.t, server.process.HasExited(), "Redis exited at start")
		return strings.Contains(server.process.Output.String(), "Ready to accept connections")
	})
}

func (server *redisServer) crash() {
	server.process.Stop(os.Kill)
}
