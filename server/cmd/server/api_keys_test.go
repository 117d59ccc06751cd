package main

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func runAPIKeysCommand(s *apitest.Server, args ...string) (output string, err error) {
	s.T.Setenv("DATABASE_URL", s.DatabaseURL)
	var standardOutput strings.Builder
	command := newAPIKeysCommand()
	command.SetArgs(args)
	command.SetOut(&standardOutput)
	command.SetErr(io.Discard)
	err = command.ExecuteContext(s.T.Context())
	return strings.TrimSpace(standardOutput.String()), err
}

func createModeratorKey(s *apitest.Server) (keyID, secret string) {
	secret, err := runAPIKeysCommand(s, "create", "--role", "moderator", "--name", "Review desk")
	require.NoError(s.T, err)
	return apitest.QueryValue[string](s, "SELECT id::text FROM api_keys"), secret
}

func TestCreatedAPIKeyOpensItsRoutes(t *testing.T) {
	s := apitest.NewServer(t)

	_, secret := createModeratorKey(s)

	s.NewClient(secret).Get("/moderation/reports").RequireStatus(http.StatusOK)
}

func TestAPIKeySecretIsNotStored(t *testing.T) {
	s := apitest.NewServer(t)

	_, secret := createModeratorKey(s)

	assert.NotContains(t, apitest.QueryValue[string](s, "SELECT api_keys::text || encode(key_hash, 'escape') FROM api_keys"), secret)
}

func TestAPIKeyListShowsIDRoleAndName(t *testing.T) {
	s := apitest.NewServer(t)
	keyID, _ := createModeratorKey(s)

	output, err := runAPIKeysCommand(s, "list")

	require.NoError(t, err)
	assert.Regexp(t, keyID+` +moderator +\S+ +- +Review desk$`, output)
}

func TestRevokedAPIKeyIsRefused(t *testing.T) {
	s := apitest.NewServer(t)
	keyID, secret := createModeratorKey(s)

	_, err := runAPIKeysCommand(s, "revoke", keyID)

	require.NoError(t, err)
	s.NewClient(secret).Get("/moderation/reports").RequireError(model.ErrInvalidAPIKey)
}

func TestAPIKeysCommandNamesTheInvalidArgument(t *testing.T) {
	s := apitest.NewServer(t)
	argsByMessage := map[string][]string{
		"--role":          {"create", "--role", "admin", "--name", "Review desk"},
		"--name":          {"create", "--role", "partner", "--name", " "},
		"must be a UUID":  {"revoke", "Review desk"},
		"does not exist":  {"revoke", uuid.NewString()},
		"unknown command": {"remove"},
	}

	for message, args := range argsByMessage {
		_, err := runAPIKeysCommand(s, args...)

		assert.ErrorContains(t, err, message)
	}
	assert.Zero(t, s.CountRows("api_keys"))
}
