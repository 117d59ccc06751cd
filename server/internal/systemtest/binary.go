// Package systemtest runs the production binary against loopback provider servers.
package systemtest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

var binaryPath string

// RunTests builds the production binary, runs the tests and returns the exit code for TestMain.
func RunTests(m *testing.M) int {
	outputDirectory, err := os.MkdirTemp("", "rozkaam-server-")
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "rozkaam-server")
	build := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "rozkaam/server/cmd/server")
	if output, err := build.CombinedOutput(); err != nil {
		fmt.Fprintf(os.Stderr, "build the server: %v\n%s", err, output)
		return 1
	}
	return m.Run()
}
