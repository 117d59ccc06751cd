package config

import (
	"errors"
	"log/slog"
	"regexp"
)

const minSecretLength = 32

var (
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
	appleTeamIDPattern = regexp.MustCompile(`^[0-9A-Z]{10}$`)
	phonePattern       = regexp.MustCompile(`^\+?[0-9][0-9 -]{3,18}[0-9]$`)
)

// Database is all that the operator commands need.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

func (database Database) validate() error {
	return errors.Join(
		check(hasScheme(database.URL, "postgres", "postgresql"), "DATABASE_URL must be a postgres:// URL"),
		check(database.MaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2"),
	)
}

// Server configures everything except the outside providers.
type Server struct {
	Database    Database
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	QueuePrefix string `env:"QUEUE_PREFIX" envDefault:"rozkaam"`

	HTTPAddr       string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr    string     `env:"METRICS_ADDR" envDefault:"127.0.0.1:9090"`
	PublicBaseURL  string     `env:"PUBLIC_BASE_URL,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	SessionSecret   string `env:"SESSION_SECRET,notEmpty"`
	PhoneHashSecret string `env:"PHONE_HASH_SECRET,notEmpty"`

	SMSDailyLimit        int `env:"SMS_DAILY_LIMIT" envDefault:"10000"`
	SMSHourlyLimitPerIP  int `env:"SMS_HOURLY_LIMIT_PER_IP" envDefault:"300"`
	ReferralRewardRupees int `env:"REFERRAL_REWARD_RUPEES" envDefault:"0"`

	SupportPhone string `env:"SUPPORT_PHONE,notEmpty"`
	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`

	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
}

func (server Server) validate() error {
	return errors.Join(
		server.Database.validate(),
		check(hasScheme(server.RedisURL, "redis", "rediss"), "REDIS_URL must be a redis:// or rediss:// URL"),
		check(isHostPort(server.HTTPAddr), "HTTP_ADDR must be host:port or :port"),
		check(isHostPort(server.MetricsAddr), "METRICS_ADDR must be host:port or :port"),
		check(isOrigin(server.PublicBaseURL),
			"PUBLIC_BASE_URL must be an http(s) origin without a path or trailing slash"),
		check(matchAll(server.TrustedProxies, isAddressOrPrefix),
			"TRUSTED_PROXIES must be IP addresses or CIDR ranges, separated by commas"),
		check(len(server.SessionSecret) >= minSecretLength, "SESSION_SECRET must have at least 32 characters"),
		check(len(server.PhoneHashSecret) >= minSecretLength, "PHONE_HASH_SECRET must have at least 32 characters"),
		check(server.SessionSecret != server.PhoneHashSecret, "PHONE_HASH_SECRET must differ from SESSION_SECRET"),
		check(server.SMSDailyLimit > 0, "SMS_DAILY_LIMIT must be positive"),
		check(server.SMSHourlyLimitPerIP > 0, "SMS_HOURLY_LIMIT_PER_IP must be positive"),
		check(server.ReferralRewardRupees >= 0 && server.ReferralRewardRupees <= 100_000,
			"REFERRAL_REWARD_RUPEES must be between 0 and 100000"),
		check(phonePattern.MatchString(server.SupportPhone), "SUPPORT_PHONE must be a phone number"),
		check(isMailAddress(server.SupportEmail), "SUPPORT_EMAIL must be a mail address"),
		check(matchAll(server.AndroidCertFingerprints, fingerprintPattern.MatchString),
			"ANDROID_CERT_FINGERPRINTS must be SHA-256 fingerprints (AB:CD:...), separated by commas"),
		check(server.AppleTeamID == "" || appleTeamIDPattern.MatchString(server.AppleTeamID),
			"APPLE_TEAM_ID must be 10 capital letters or digits"),
		check(server.AppStoreURL == "" || hasScheme(server.AppStoreURL, "https"), "APP_STORE_URL must be an https URL"),
	)
}
