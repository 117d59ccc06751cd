package notify_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/notify"
)

const gorushSuccess = `{"counts": 1, "logs": [], "success": "ok"}`

// sendThroughGorush sends one message to a server that answers with status and body.
func sendThroughGorush(t *testing.T, platform model.Platform, status int, body string) (requestBody string, err error) {
	t.Helper()
	requestBodies := make(chan string, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		data, _ := io.ReadAll(request.Body)
		requestBodies <- string(data)
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}))
	defer server.Close()

	sender := notify.NewGorushSender(config.Gorush{URL: server.URL, APNSTopic: "bundle.id"})
	err = sender.Send(t.Context(), "device-token", notify.PushPayload{
		Platform: platform, Title: "आपको काम मिल गया", Body: "Body",
		Data: notify.PushData{NotificationID: uuid.Max, Type: model.NotificationHired, JobID: new(uuid.Nil)},
	})
	return <-requestBodies, err
}

func formatGorushFailure(cause string) string {
	return fmt.Sprintf(`{"counts": 1, "logs": [{"type": "failed-push", "error": %q}], "success": "ok"}`, cause)
}

func TestGorushSendsADataMessageToAndroid(t *testing.T) {
	body, err := sendThroughGorush(t, model.PlatformAndroid, http.StatusOK, gorushSuccess)

	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"notifications": [{
		"tokens": ["device-token"], "platform": 2, "android": {"priority": "high"},
		"data": {
			"title": "आपको काम मिल गया", "message": "Body", "channelId": "default", "tag": %[1]q,
			"body": {"notificationId": %[1]q, "type": "hired", "jobId": %[2]q}
		}
	}]}`, uuid.Max, uuid.Nil), body)
}

func TestGorushSendsAnAlertToIOS(t *testing.T) {
	body, err := sendThroughGorush(t, model.PlatformIOS, http.StatusOK, gorushSuccess)

	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"notifications": [{
		"tokens": ["device-token"], "platform": 1, "topic": "bundle.id", "push_type": "alert",
		"title": "आपको काम मिल गया", "message": "Body", "sound": "default", "collapse_id": %[1]q,
		"data": {"body": {"notificationId": %[1]q, "type": "hired", "jobId": %[2]q}}
	}]}`, uuid.Max, uuid.Nil), body)
}

func TestGorushReportsADeadToken(t *testing.T) {
	for _, cause := range []string{"Requested entity was not found.", "NotRegistered", "Unregistered"} {
		_, err := sendThroughGorush(t, model.PlatformAndroid, http.StatusOK, formatGorushFailure(cause))

		assert.ErrorIs(t, err, notify.ErrTokenInvalid, cause)
	}
}

func TestGorushReportsOtherFailuresAsRetryable(t *testing.T) {
	for name, response := range map[string]struct {
		status int
		body   string
	}{
		"FCM outage":             {http.StatusOK, formatGorushFailure("The service is currently unavailable.")},
		"wrong APNs environment": {http.StatusOK, formatGorushFailure("BadDeviceToken")},
		"disabled platform":      {http.StatusOK, `{"counts": 0, "logs": [], "success": "ok"}`},
		"proxy error":            {http.StatusBadGateway, ""},
		"other service":          {http.StatusOK, "<html>"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := sendThroughGorush(t, model.PlatformAndroid, response.status, response.body)

			require.Error(t, err)
			assert.NotErrorIs(t, err, notify.ErrTokenInvalid)
		})
	}
}

func TestGorushKeepsTheTokenOutOfErrors(t *testing.T) {
	_, err := sendThroughGorush(t, model.PlatformIOS, http.StatusOK, formatGorushFailure(`Post "/3/device/device-token": EOF`))

	assert.EqualError(t, err, `push failed: Post "/3/device/[token]": EOF`)
}

func TestGorushStopsWhenTheContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		cancel()
		<-request.Context().Done()
	}))
	defer server.Close()

	err := notify.NewGorushSender(config.Gorush{URL: server.URL}).Send(ctx, "device-token", notify.PushPayload{})

	assert.ErrorIs(t, err, context.Canceled)
}
