package systemtest

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/providertest"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

const partnerKey = "partner-key-for-system-tests"

// Deployment is the configuration and the provider servers that its instances share.
type Deployment struct {
	Kannel  *providertest.KannelServer
	Aadhaar *providertest.AadhaarServer
	Gorush  *providertest.GorushServer
	SMTP    *providertest.SMTPServer
	// Environ is the whole environment of the binary.
	Environ []string

	t testing.TB
}

// Instance is a running serve command.
type Instance struct {
	*Process
	URL        string
	MetricsURL string

	deployment *Deployment
	addresses  []string
}

// NewDeployment starts the provider servers, runs the migrate command and installs a partner key.
func NewDeployment(t testing.TB, databaseURL, redisURL, queuePrefix string) *Deployment {
	t.Helper()
	deployment := &Deployment{
		Kannel:  providertest.StartKannelServer(t),
		Aadhaar: providertest.StartAadhaarServer(t),
		Gorush:  providertest.StartGorushServer(t),
		SMTP:    providertest.StartSMTPServer(t),
		t:       t,
	}
	deployment.Environ = []string{
		"DATABASE_URL=" + databaseURL, fmt.Sprint("DATABASE_MAX_CONNECTIONS=", storetest.MaxConnections),
		"REDIS_URL=" + redisURL, "QUEUE_PREFIX=" + queuePrefix,
		"PUBLIC_BASE_URL=https://rozkaam.example",
		"SESSION_SECRET=session-secret-for-tests-0123456789", "PHONE_HASH_SECRET=phone-hash-secret-for-tests-0123456789",
		"SUPPORT_PHONE=1800-000-0000", "SUPPORT_EMAIL=support@rozkaam.example",
		"KANNEL_URL=" + deployment.Kannel.URL, "SMS_SENDER_ID=ROZKAM",
		"KANNEL_USERNAME=" + providertest.KannelUsername, "KANNEL_PASSWORD=" + providertest.KannelPassword,
		"DLT_ENTITY_ID=1000000000000000001",
		"DLT_TEMPLATE_ID_EN=1000000000000000002", "DLT_TEMPLATE_ID_HI=1000000000000000003",
		"AADHAAR_PROVIDER_URL=" + deployment.Aadhaar.URL, "AADHAAR_PROVIDER_TOKEN=aadhaar-token",
		"GORUSH_URL=" + deployment.Gorush.URL,
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", deployment.SMTP.Port), "SMTP_SECURITY=none",
		"MAIL_FROM=server@rozkaam.example", "MODERATOR_EMAILS=moderators@rozkaam.example",
	}
	output, err := RunCommand(t.Context(), deployment.Environ, "migrate")
	require.NoError(t, err, output)
	database, err := store.Open(t.Context(), store.Config{DatabaseURL: databaseURL})
	require.NoError(t, err)
	defer database.Close()
	require.NoError(t, database.InstallAPIKey(t.Context(), "partner", model.APIKeyRolePartner, partnerKey))
	return deployment
}

// RunCommand runs the binary to completion and returns its output.
func RunCommand(ctx context.Context, environ []string, args ...string) (string, error) {
	command := exec.CommandContext(ctx, binaryPath, args...)
	command.Env = environ
	output, err := command.CombinedOutput()
	return string(output), err
}

// StartInstance starts the serve command on free ports and waits until it is ready.
func (deployment *Deployment) StartInstance() *Instance {
	deployment.t.Helper()
	httpAddr := fmt.Sprint("127.0.0.1:", FindFreePort(deployment.t))
	metricsAddr := fmt.Sprint("127.0.0.1:", FindFreePort(deployment.t))
	instance := &Instance{
		URL:        "http://" + httpAddr,
		MetricsURL: "http://" + metricsAddr,
		deployment: deployment,
		addresses:  []string{"HTTP_ADDR=" + httpAddr, "METRICS_ADDR=" + metricsAddr},
	}
	instance.Start()
	return instance
}

// Start starts a stopped instance again on the same ports, and waits until it is ready.
func (instance *Instance) Start() {
	t := instance.deployment.t
	t.Helper()
	command := exec.CommandContext(context.Background(), binaryPath, "serve")
	command.Env = slices.Concat(instance.deployment.Environ, instance.addresses)
	instance.Process = StartProcess(t, command, os.Kill)
	WaitUntil(t, "the server is ready", func() bool {
		require.False(t, instance.HasExited(), "the server exited at start")
		return instance.NewClient("").Send(http.MethodGet, "/readyz", nil).Status == http.StatusOK
	})
}
