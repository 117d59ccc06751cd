// Package config reads and validates the environment variables in docs/configuration.md.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Section is a group of environment variables.
type Section interface {
	validate() error
}

// Load reads a Section from environ, given as "NAME=value" entries of which the last one wins. The
// error names each missing or invalid variable and holds no secret.
func Load[T Section](environ []string) (T, error) {
	section, err := env.ParseAsWithOptions[T](env.Options{
		Environment: env.ToMap(environ),
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]string](): splitList},
	})
	if parseError, found := errors.AsType[env.ParseError](err); found {
		err = fmt.Errorf("%s: %w", findVariableName(reflect.TypeFor[T](), parseError.Name), parseError.Err)
	}
	if err == nil {
		err = section.validate()
	}
	if err != nil {
		return section, fmt.Errorf("invalid configuration:\n%w", err)
	}
	return section, nil
}

// findVariableName returns the variable of the field fieldName, because env.ParseError has only the
// field's name.
func findVariableName(section reflect.Type, fieldName string) string {
	for field := range section.Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if field.Name == fieldName {
			return variable
		}
		if field.Type.Kind() == reflect.Struct {
			if nested := findVariableName(field.Type, fieldName); nested != "" {
				return nested
			}
		}
	}
	return ""
}

// splitList splits a comma-separated value and trims the elements.
func splitList(value string) (any, error) {
	var elements []string
	for element := range strings.SplitSeq(value, ",") {
		if trimmed := strings.TrimSpace(element); trimmed != "" {
			elements = append(elements, trimmed)
		}
	}
	return elements, nil
}
