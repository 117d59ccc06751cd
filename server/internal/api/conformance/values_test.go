package conformance

import (
	"encoding/base64"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// echoMarker is in invalid values. No response and no log line may repeat it.
const echoMarker = "echo7391"

// listInvalidValues returns values that the server must refuse for in.
func listInvalidValues(in input) []any {
	var values []any
	if in.required && in.in != openapi3.ParameterInPath {
		values = append(values, nil)
	}
	if in.in == inBody {
		values = append(values, rawJSON(`{"nested":"`+echoMarker+`"}`), rawJSON(`["`+echoMarker+`"]`))
		if !in.schema.Nullable {
			values = append(values, rawJSON("null"))
		}
	}
	switch {
	case in.schema.Type.Is(openapi3.TypeString):
		return append(values, listInvalidStrings(in)...)
	case in.schema.Type.Is(openapi3.TypeBoolean):
		return append(values, echoMarker, 1)
	default:
		return append(values, listInvalidNumbers(in)...)
	}
}

func listInvalidStrings(in input) []any {
	values := []any{echoMarker + "\x00"}
	if in.in == inBody {
		values = append(values, 7391, rawJSON(`"`+echoMarker+"\xff\""))
	} else {
		values = append(values, echoMarker+"\xff")
	}
	if in.schema.MaxLength != nil {
		values = append(values, echoMarker+strings.Repeat("x", int(*in.schema.MaxLength)))
	}
	if in.schema.MinLength > 0 {
		values = append(values, "")
	}
	if len(in.schema.Enum) > 0 || in.schema.Pattern != "" || in.schema.Format != "" {
		values = append(values, echoMarker)
	}
	if in.schema.Format == "date" {
		values = append(values, "2027-02-30", "0000-01-01", "9999-12-31", "2027-01-11T00:00:00Z")
	}
	if in.name == "cursor" {
		values = append(values, echoMarker, encodeCursor("null"), encodeCursor("{}"), encodeCursor(`{"d":1e999}`),
			encodeCursor(`{"t":"`+echoMarker+`","i":"`+echoMarker+`"}`))
	}
	return values
}

func listInvalidNumbers(in input) []any {
	values := []any{echoMarker, "NaN", "Infinity", "-Inf", rawJSON("1e999"), rawJSON("-1"), rawJSON("99999999999999999999")}
	if in.schema.Min != nil {
		values = append(values, *in.schema.Min-1)
	}
	if in.schema.Max != nil {
		values = append(values, *in.schema.Max+1)
	}
	if in.schema.Type.Is(openapi3.TypeInteger) {
		values = append(values, rawJSON("100.5"))
	}
	return values
}

// listExtremeValues returns values for in that its schema allows and that a handler can mishandle.
func listExtremeValues(in input) []any {
	switch {
	case len(in.schema.Enum) > 0:
		return in.schema.Enum
	case in.schema.Type.Is(openapi3.TypeBoolean):
		return []any{false}
	case in.schema.Min != nil:
		return []any{*in.schema.Min, *in.schema.Max, rawJSON("1e2"), rawJSON("30.0")}
	case in.schema.Format == "uuid":
		return []any{uuid.Nil, uuid.Max, "urn:uuid:" + uuid.Max.String()}
	case in.schema.Format == "date":
		return []any{"2000-01-01", "2099-12-31"}
	case in.name == "cursor":
		id := `"i":"` + uuid.Max.String() + `"`
		return []any{
			encodeCursor(`{"t":"0000-01-01T00:00:00Z",` + id + `}`), encodeCursor(`{"t":"9999-12-31T23:59:59+23:59",` + id + `}`),
			encodeCursor(`{"d":-1e+308,` + id + `}`), encodeCursor(`{"d":5e-324,` + id + `}`),
		}
	case in.schema.MaxLength != nil:
		maxLength := int(*in.schema.MaxLength)
		return []any{
			"", " ", "\u200d", `'; --`, `%_\`, "? @name $1", "(&|!:*", strings.Repeat("😀", maxLength),
			strings.Repeat("\u095b", maxLength), strings.Repeat("९", maxLength),
		}
	default:
		return nil
	}
}

func encodeCursor(content string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(content))
}
