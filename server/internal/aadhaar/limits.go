package aadhaar

import (
	"time"

	"rozkaam/server/internal/model"
)

const (
	// ResendDelay is the time that providers require between two codes for one number.
	ResendDelay = time.Minute

	codeLifetime         = 10 * time.Minute
	hourlyFailedAttempts = 3
	hourlyStarts         = 5
	dailyStarts          = 10
)

// The limits count by phone number, so neither a new start nor a new account resets them.

func buildAttemptLimit(phone string) model.RateLimit {
	return model.RateLimit{Name: "aadhaar_attempt_hour", Subject: phone, Limit: hourlyFailedAttempts, Window: time.Hour}
}

func buildStartLimits(phone string) []model.RateLimit {
	return []model.RateLimit{
		{Name: "aadhaar_start_hour", Subject: phone, Limit: hourlyStarts, Window: time.Hour},
		{Name: "aadhaar_start_day", Subject: phone, Limit: dailyStarts, Window: 24 * time.Hour},
	}
}
