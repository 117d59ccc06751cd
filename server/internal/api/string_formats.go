package api

import (
	"errors"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// formatCauses holds the cause that a client receives for each string format of a request.
var formatCauses = map[string]string{
	"uuid": "must be a UUID",
	"date": "must be a date as YYYY-MM-DD, in the years 2000 to 2099",
}

// stringFormats replaces kin-openapi's defaults, which accept any uuid and dates like 0000-02-31.
var stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	"date": openapi3.NewCallbackValidator(validateDate),
})

func validateDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil || date.Year() < 2000 || date.Year() > 2099 {
		return errors.New(formatCauses["date"])
	}
	return nil
}
