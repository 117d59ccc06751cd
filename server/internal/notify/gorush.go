package notify

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
)

const (
	gorushTimeout          = 10 * time.Second
	gorushMaxResponseBytes = 64 << 10
	gorushPlatformIOS      = 1
	gorushPlatformAndroid  = 2
	// androidChannelID must equal the ID of the channel that the app creates.
	androidChannelID = "default"
)

// invalidTokenErrors are the texts that Gorush passes on for a dead token: FCM's error message or
// APNs's reason. BadDeviceToken is not one, because a wrong APNs environment causes it too.
var invalidTokenErrors = []string{
	"Requested entity was not found.",
	"NotRegistered",
	"The registration token is not a valid FCM registration token",
	"Unregistered",
	"ExpiredToken",
}

// GorushSender is the PushSender for a Gorush server. Gorush reports failures only when it runs with
// core.sync enabled.
type GorushSender struct {
	settings config.Gorush
	client   *http.Client
}

// NewGorushSender returns a GorushSender that posts to settings.URL.
func NewGorushSender(settings config.Gorush) *GorushSender {
	return &GorushSender{settings: settings, client: &http.Client{Timeout: gorushTimeout}}
}

type gorushNotification struct {
	Tokens     []string       `json:"tokens"`
	Platform   int            `json:"platform"`
	Data       map[string]any `json:"data"`
	Android    map[string]any `json:"android,omitempty"`
	Topic      string         `json:"topic,omitempty"`
	Title      string         `json:"title,omitempty"`
	Message    string         `json:"message,omitempty"`
	Sound      string         `json:"sound,omitempty"`
	PushType   string         `json:"push_type,omitempty"`
	CollapseID string         `json:"collapse_id,omitempty"`
}

type gorushResponse struct {
	Counts int `json:"counts"`
	// Logs has one entry per failed token.
	Logs []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements PushSender.
func (sender *GorushSender) Send(ctx context.Context, token string, payload PushPayload) error {
	notification := newAndroidNotification(token, payload)
	if payload.Platform == model.PlatformIOS {
		notification = newIOSNotification(token, payload, sender.settings.APNSTopic)
	}
	response, err := sender.postNotification(ctx, notification)
	switch {
	case err != nil:
		return fmt.Errorf("post to Gorush: %w", err)
	case response.Counts == 0:
		return fmt.Errorf("platform %s is disabled in Gorush", payload.Platform)
	case len(response.Logs) == 0:
		return nil
	case slices.Contains(invalidTokenErrors, response.Logs[0].Error):
		return ErrTokenInvalid
	default:
		// A transport error quotes the APNs URL, which contains the token.
		return errors.New("push failed: " + strings.ReplaceAll(response.Logs[0].Error, token, "[token]"))
	}
}

// newAndroidNotification builds a data-only FCM message. expo-notifications displays it and parses
// "body", which Gorush encodes as a JSON string, into content.data. A message with the same "tag"
// replaces the earlier one, so a repeated delivery shows once.
func newAndroidNotification(token string, payload PushPayload) gorushNotification {
	return gorushNotification{
		Tokens:   []string{token},
		Platform: gorushPlatformAndroid,
		Android:  map[string]any{"priority": "high"},
		Data: map[string]any{
			"title":     payload.Title,
			"message":   payload.Body,
			"channelId": androidChannelID,
			"tag":       payload.Data.NotificationID,
			"body":      payload.Data,
		},
	}
}

// newIOSNotification builds an APNs alert. expo-notifications reads content.data from "body".
func newIOSNotification(token string, payload PushPayload, topic string) gorushNotification {
	return gorushNotification{
		Tokens:     []string{token},
		Platform:   gorushPlatformIOS,
		Topic:      topic,
		Title:      payload.Title,
		Message:    payload.Body,
		Sound:      "default",
		PushType:   "alert",
		CollapseID: payload.Data.NotificationID.String(),
		Data:       map[string]any{"body": payload.Data},
	}
}

func (sender *GorushSender) postNotification(ctx context.Context, notification gorushNotification) (gorushResponse, error) {
	var result gorushResponse
	body, err := json.Marshal(map[string][]gorushNotification{"notifications": {notification}})
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, sender.settings.URL, bytes.NewReader(body))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := sender.client.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("unexpected status %d", response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, gorushMaxResponseBytes)).Decode(&result)
	return result, err
}
