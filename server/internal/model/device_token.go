package model

import (
	"regexp"
	"time"

	"github.com/google/uuid"
)

// Platform is the operating system of a device.
type Platform string

// The platforms.
const (
	PlatformAndroid Platform = "android"
	PlatformIOS     Platform = "ios"
)

// DeviceToken is the native push token (FCM or APNs) of one session.
type DeviceToken struct {
	Token     string
	UserID    uuid.UUID
	SessionID uuid.UUID
	Platform  Platform
	UpdatedAt time.Time
}

// pushTokenPattern covers FCM and APNs tokens. An APNs token becomes a part of a URL path.
var pushTokenPattern = regexp.MustCompile(`^[A-Za-z0-9_:=+-]+$`)

// ValidatePushToken returns a field error unless token can be an FCM or APNs token.
func ValidatePushToken(token string) error {
	if !pushTokenPattern.MatchString(token) {
		return NewFieldError("token", "must be a native FCM or APNs token")
	}
	return nil
}
