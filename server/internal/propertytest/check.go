// Package propertytest runs rapid's property tests with a fixed seed, so that every run draws the
// same inputs. To draw others, pass -rapid.seed=N, or 0 for a random seed.
package propertytest

import (
	"flag"
	"testing"

	"pgregory.net/rapid"
)

// rapid takes its seed only as a flag. go test parses the command line after init.
func init() {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
}

// Check is rapid.Check with the fixed seed.
func Check(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, property) //nolint:forbidigo // This is the only permitted call.
}
