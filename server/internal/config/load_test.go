package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://rozkaam@127.0.0.1/rozkaam",
	"REDIS_URL=redis://127.0.0.1:6379/0",
	"PUBLIC_BASE_URL=https://rozkaam.example",
	"SESSION_SECRET=" + strings.Repeat("s", 32),
	"PHONE_HASH_SECRET=" + strings.Repeat("p", 32),
	"SUPPORT_PHONE=1800-000-0000",
	"SUPPORT_EMAIL=support@rozkaam.example",
	"KANNEL_URL=http://127.0.0.1:13013/cgi-bin/sendsms",
	"KANNEL_USERNAME=rozkaam",
	"KANNEL_PASSWORD=password",
	"SMS_SENDER_ID=ROZKAM",
	"DLT_ENTITY_ID=1000000000000000001",
	"DLT_TEMPLATE_ID_EN=1000000000000000002",
	"DLT_TEMPLATE_ID_HI=1000000000000000003",
}

var smtpVariables = []string{
	"SMTP_HOST=127.0.0.1", "MAIL_FROM=server@rozkaam.example", "MODERATOR_EMAILS=team@rozkaam.example",
}

func loadWith(overrides ...string) (config.Production, error) {
	return config.Load[config.Production](slices.Concat(requiredVariables, overrides))
}

func TestLoadAppliesSafeDefaults(t *testing.T) {
	production, err := loadWith()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:9090", production.Server.MetricsAddr)
	assert.Empty(t, production.Server.TrustedProxies)
	assert.Zero(t, production.Server.ReferralRewardRupees)
	assert.Equal(t, config.SMTPStartTLS, production.SMTP.Security)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load[config.Production]([]string{"UNRELATED=1"})

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for _, variable := range []string{
		"DATABASE_URL=localhost:5432", "DATABASE_MAX_CONNECTIONS=many", "DATABASE_MAX_CONNECTIONS=0",
		"REDIS_URL=localhost:6379", "HTTP_ADDR=8080", "METRICS_ADDR=:99999", "LOG_LEVEL=loud",
		"PUBLIC_BASE_URL=rozkaam.example", "PUBLIC_BASE_URL=http://rozkaam.example",
		"PUBLIC_BASE_URL=https://rozkaam.example/app",
		"TRUSTED_PROXIES=10.0.0.0/8,proxy", "SESSION_SECRET=short",
		"PHONE_HASH_SECRET=" + strings.Repeat("s", 32), "SMS_DAILY_LIMIT=0", "REFERRAL_REWARD_RUPEES=-1",
		"SUPPORT_PHONE=call us", "SUPPORT_EMAIL=support", "ANDROID_CERT_FINGERPRINTS=AB:CD",
		"APPLE_TEAM_ID=team", "KANNEL_URL=kannel:13013", "DLT_TEMPLATE_ID_HI=1&other=2",
		"AADHAAR_PROVIDER_TOKEN=token", "GORUSH_URL=gorush", "APNS_TOPIC=in.rozkaam.app",
		"SMTP_PORT=smtp", "SMTP_SECURITY=ssl", "SMTP_PASSWORD=password", "MAIL_FROM=", "MODERATOR_EMAILS=team",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := loadWith(append(slices.Clone(smtpVariables), variable)...)

			name, _, _ := strings.Cut(variable, "=")
			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadRefusesAPlaintextRemoteAadhaarProvider(t *testing.T) {
	_, err := loadWith("AADHAAR_PROVIDER_URL=http://provider.example", "AADHAAR_PROVIDER_TOKEN=token")

	assert.ErrorContains(t, err, "AADHAAR_PROVIDER_URL must be an https URL")
}

func TestLoadRefusesAnSMTPPasswordWithoutEncryption(t *testing.T) {
	_, err := loadWith(slices.Concat(smtpVariables,
		[]string{"SMTP_SECURITY=none", "SMTP_USERNAME=user", "SMTP_PASSWORD=password"})...)

	assert.ErrorContains(t, err, "SMTP_USERNAME requires SMTP_SECURITY")
}

func TestLoadKeepsSecretsOutOfTheError(t *testing.T) {
	_, err := loadWith("SESSION_SECRET=marker", "DATABASE_URL=mysql://user:marker@db", "REDIS_URL=://:marker@")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "marker")
}

func TestLoadTrimsListElements(t *testing.T) {
	production, err := loadWith("TRUSTED_PROXIES=10.0.0.0/8, 192.0.2.1,")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, production.Server.TrustedProxies)
}

func TestDatabaseSectionNeedsOnlyItsURL(t *testing.T) {
	database, err := config.Load[config.Database](requiredVariables[:1])

	require.NoError(t, err)
	assert.Equal(t, "postgres://rozkaam@127.0.0.1/rozkaam", database.URL)
}
