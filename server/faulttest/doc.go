// Package faulttest injects faults into the production binary's dependencies under write load. Each
// test starts its own PostgreSQL and Redis, and is skipped when their programs are not installed.
package faulttest
