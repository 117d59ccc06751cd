package model

import "time"

// RateLimit admits at most Limit events for one Subject in any rolling Window.
type RateLimit struct {
	// Name identifies the rule. Two rules never share a name.
	Name string
	// Subject is what the rule counts, such as a phone number. It is stored only as an HMAC.
	Subject string
	Limit   int
	// Window is at most 24 hours, after which events are purged.
	Window time.Duration
}
