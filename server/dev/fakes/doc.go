// Package fakes holds the stand-ins for the outside providers. Only the dev server and tests use it.
package fakes
