package api_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
)

func sendDeviceToken(worker apitest.Worker, token string) apitest.Response {
	return worker.Put("/device-token", apitest.Object{"token": token, "platform": "android"})
}

func TestDeviceTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	sendDeviceToken(worker, "old").RequireStatus(204)
	sendDeviceToken(worker, "fid:APA91b-new_token").RequireStatus(204)

	assert.Equal(t, "fid:APA91b-new_token", apitest.QueryValue[string](s, "SELECT token FROM device_tokens"))
}

func TestDeviceTokenMovesToTheNextUserOfAPhone(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	nextUser := s.NewWorker()

	sendDeviceToken(s.NewWorker(), "shared").RequireStatus(204)
	sendDeviceToken(nextUser, "shared").RequireStatus(204)

	assert.Equal(t, nextUser.ID, apitest.QueryValue[uuid.UUID](s, "SELECT user_id FROM device_tokens"))
}

func TestDeviceTokenSavedInParallelLeavesOneRow(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	responses := apitest.SendParallel(20, func(index int) apitest.Response {
		return sendDeviceToken(worker, fmt.Sprint("token", index%3))
	})

	assert.Equal(t, map[int]int{204: 20}, apitest.CountByStatus(responses))
	assert.Equal(t, 1, s.CountRows("device_tokens"))
}

func TestDeviceTokenOfAnotherFormatIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	worker := s.NewWorker()

	for _, token := range []string{"ExponentPushToken[abc]", "../token", " ", strings.Repeat("क", 1024)} {
		sendDeviceToken(worker, token).RequireFieldError("token")
	}

	assert.Zero(t, s.CountRows("device_tokens"))
}
