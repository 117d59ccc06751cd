package systemtest

import (
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
)

const maxLoggedOutputBytes = 64 << 10

// Process is a child process that ends with the test.
type Process struct {
	Output *apitest.LogBuffer

	command *exec.Cmd
	exited  chan struct{}
}

// StartProcess starts command. After the test it sends stopSignal, and logs the output on failure.
func StartProcess(t testing.TB, command *exec.Cmd, stopSignal os.Signal) *Process {
	t.Helper()
	process := &Process{Output: &apitest.LogBuffer{}, command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = process.Output, process.Output
	require.NoError(t, command.Start())
	go func() {
		defer close(process.exited)
		_ = command.Wait() // Stop returns the exit code.
	}()
	t.Cleanup(func() {
		process.Stop(stopSignal)
		if t.Failed() {
			output := process.Output.String()
			t.Logf("last output of %s:\n%s", command.Path, output[max(0, len(output)-maxLoggedOutputBytes):])
		}
	})
	return process
}

// Stop sends signal unless the process has exited, waits, and returns the exit code.
func (process *Process) Stop(signal os.Signal) int {
	_ = process.command.Process.Signal(signal)
	<-process.exited
	return process.command.ProcessState.ExitCode()
}

// HasExited reports whether the process has ended.
func (process *Process) HasExited() bool {
	select {
	case <-process.exited:
		return true
	default:
		return false
	}
}
