// Package api serves openapi.yaml: it authenticates, validates, calls a feature and responds.
package api

import (
	"log/slog"
	"time"

	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/store"
)

// Dependencies holds what the operations need.
type Dependencies struct {
	Store   *store.Store
	Auth    *auth.Service
	Aadhaar *aadhaar.Service
	Logger  *slog.Logger
	Now     func() time.Time

	// PublicBaseURL is the origin of invite links and public pages, without a trailing slash.
	PublicBaseURL        string
	SupportPhone         string
	SupportEmail         string
	ReferralRewardRupees int
	AadhaarAvailable     bool
}

// handler implements the operations, in one file per feature.
type handler struct {
	Dependencies
}
