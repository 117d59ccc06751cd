package api

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"rozkaam/server/internal/api/contract"
)

// operation is what the middleware needs to know of an operation in openapi.yaml.
type operation struct {
	route *routers.Route
	// securityScheme is empty for a public operation.
	securityScheme string
}

// operationTable is indexed by getOperationKey.
type operationTable map[string]operation

// getOperationKey returns the method and the route pattern, such as "GET /jobs/:id".
func getOperationKey(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

// loadOperations runs once per process, because it also sets Gin's global mode.
var loadOperations = sync.OnceValues(func() (operationTable, error) {
	gin.SetMode(gin.ReleaseMode)
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	table := operationTable{}
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			scheme := getSecurityScheme(spec, definition)
			// authenticate enforces security, so the validator receives no requirement.
			definition.Security = &openapi3.SecurityRequirements{}
			table[method+" "+toGinPattern.Replace(path)] = operation{
				route:          &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: definition},
				securityScheme: scheme,
			}
		}
	}
	return table, nil
})

func getSecurityScheme(spec *openapi3.T, definition *openapi3.Operation) string {
	requirements := spec.Security
	if definition.Security != nil {
		requirements = *definition.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			return scheme
		}
	}
	return ""
}
