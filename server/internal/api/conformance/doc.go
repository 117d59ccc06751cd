// Package conformance holds tests that derive requests from openapi.yaml, so that each new
// operation is checked against invalid input and wrong credentials without a test of its own.
package conformance
