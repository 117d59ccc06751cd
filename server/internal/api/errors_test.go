package api

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := contract.GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, contract.ErrorCode(code.(string)))
	}
}
