package main

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"net"
	"os"
	"slices"

	"rozkaam/server/internal/config"
)

const (
	defaultDatabaseURL = "postgres://postgres@localhost:5432/rozkaam_dev?sslmode=disable"
	// defaultHTTPAddr binds every interface, so that a phone on the same network can connect.
	defaultHTTPAddr = ":8080"

	partnerKey   = "dev-partner-key"
	moderatorKey = "dev-moderator-key"
)

// loadSettings reads the production variables, with a development default for each required one.
// The secrets are fixed, so that sessions survive a restart and work on a second instance.
func loadSettings(redisURL string) (config.Server, error) {
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	httpAddr := cmp.Or(os.Getenv("HTTP_ADDR"), defaultHTTPAddr)
	host, port, err := net.SplitHostPort(httpAddr)
	if err != nil {
		return config.Server{}, fmt.Errorf("HTTP_ADDR must be host:port or :port: %w", err)
	}
	defaults := []string{
		"DATABASE_MAX_CONNECTIONS=10",
		// Dev servers with different databases must not take each other's tasks from one Redis.
		fmt.Sprintf("QUEUE_PREFIX=rozkaam-dev-%.4x", sha256.Sum256([]byte(databaseURL))),
		"METRICS_ADDR=127.0.0.1:0",
		"PUBLIC_BASE_URL=http://" + net.JoinHostPort(cmp.Or(host, "localhost"), port),
		"SESSION_SECRET=dev-session-secret-not-for-production",
		"PHONE_HASH_SECRET=dev-phone-hash-secret-not-for-production",
		"SMS_DAILY_LIMIT=1000000",
		"SMS_HOURLY_LIMIT_PER_IP=1000000",
		"REFERRAL_REWARD_RUPEES=50",
		"SUPPORT_PHONE=1800-000-0000",
		"SUPPORT_EMAIL=support@rozkaam.example",
	}
	resolved := []string{"DATABASE_URL=" + databaseURL, "HTTP_ADDR=" + httpAddr, "REDIS_URL=" + redisURL}
	return config.Load[config.Server](slices.Concat(defaults, os.Environ(), resolved))
}
