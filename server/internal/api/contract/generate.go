// Package contract holds the types and routes generated from openapi.yaml.
package contract

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml
