package app_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/notify"
	"rozkaam/server/internal/providertest"
	"rozkaam/server/internal/systemtest"
)

func useRedis(redis *miniredis.Miniredis) apitest.Option {
	return func(options *app.Options) { options.Config.RedisURL = "redis://" + redis.Addr() }
}

func (f *fixture) waitForLog(message string) {
	f.T.Helper()
	systemtest.WaitUntil(f.T, "the log has "+message, func() bool { return strings.Contains(f.Logs.String(), message) })
}

func TestPushGoesOnceToEachDevice(t *testing.T) {
	f := newFixture(t)
	registerDevice(f.SignIn(f.worker.Phone), "second-token")
	f.serve()

	job := f.inviteWorker()

	f.waitForEmptyOutbox()
	require.Len(t, f.push.ListMessages(deviceToken), 1)
	assert.Equal(t, f.push.ListMessages(deviceToken), f.push.ListMessages("second-token"))
	assert.Equal(t, &job.ID, f.push.ListMessages(deviceToken)[0].Data.JobID)
}

func TestJobAlertIsPushedInTheWorkersLanguage(t *testing.T) {
	f := newFixture(t)
	f.worker.Patch("/settings", apitest.Object{"language": "hi"}).RequireStatus(200)
	jobInput := systemtest.NewJobInput(f.NewEmployer().ID.String())
	jobInput["trade"], jobInput["startDate"] = "mason", f.Clock.Now().Format(time.DateOnly)
	f.serve()

	f.partner.Post("/partner/jobs", jobInput).RequireStatus(200)

	f.waitForEmptyOutbox()
	messages := f.push.ListMessages(deviceToken)
	require.Len(t, messages, 1)
	assert.Equal(t, model.NotificationJobAlert, messages[0].Data.Type)
	assert.Contains(t, messages[0].Body, "दिहाड़ी ₹900")
}

func TestFailedPushIsRetried(t *testing.T) {
	f := newFixture(t)
	f.push.SetSendError(errors.New("gateway outage"))
	f.serve()
	f.inviteWorker()
	f.waitForLog("gateway outage")

	f.push.SetSendError(nil)

	f.waitForEmptyOutbox()
	assert.Len(t, f.push.ListMessages(deviceToken), 1)
}

func TestDeadTokenIsRemoved(t *testing.T) {
	f := newFixture(t)
	f.push.SetSendError(notify.ErrTokenInvalid)
	f.serve()

	f.inviteWorker()

	f.waitForEmptyOutbox()
	assert.Zero(t, f.CountRows("device_tokens"))
}

func TestPendingPushIsDropped(t *testing.T) {
	for name, change := range map[string]func(*fixture, model.Job){
		"after 13 hours": func(f *fixture, _ model.Job) { f.Clock.Advance(13 * time.Hour) },
		"after sign-out": func(f *fixture, _ model.Job) { f.worker.Post("/auth/sign-out", nil).RequireStatus(204) },
		"after deletion": func(f *fixture, _ model.Job) { f.worker.Delete("/account").RequireStatus(204) },
		"after the phone passes to another user": func(f *fixture, _ model.Job) {
			registerDevice(f.NewWorker(), deviceToken)
		},
		"after the employer is blocked": func(f *fixture, job model.Job) {
			f.worker.Put("/blocks/"+job.EmployerID.String(), nil).RequireStatus(204)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			job := f.inviteWorker()
			require.Equal(t, 1, f.CountRows("deliveries"))

			change(f, job)
			f.serve()

			f.waitForEmptyOutbox()
			assert.Empty(t, f.push.ListMessages(deviceToken))
		})
	}
}

func TestOutboxIsEmptiedWithoutAPushProvider(t *testing.T) {
	f := newFixture(t, func(options *app.Options) { options.Providers.Push = nil })
	f.serve()

	f.inviteWorker()

	f.waitForEmptyOutbox()
	assert.Equal(t, 1, f.CountRows("notifications"))
}

func TestPushIsDeliveredAfterRedisReturns(t *testing.T) {
	redis := miniredis.RunT(t)
	f := newFixture(t, useRedis(redis))
	redis.Close()
	f.serve()
	f.inviteWorker()
	f.waitForLog("enqueueing deliveries failed")

	require.NoError(t, redis.Restart())

	f.waitForEmptyOutbox()
	assert.Len(t, f.push.ListMessages(deviceToken), 1)
}

func TestPushIsDeliveredAfterRedisLosesItsTask(t *testing.T) {
	f := newFixture(t)
	f.inviteWorker()
	f.Exec("UPDATE deliveries SET enqueued_at = $1", f.Clock.Now())
	f.serve()

	f.Clock.Advance(2 * time.Minute)

	f.waitForEmptyOutbox()
	assert.Len(t, f.push.ListMessages(deviceToken), 1)
}

func TestRedisHoldsOnlyTheDeliveryID(t *testing.T) {
	redis := miniredis.RunT(t)
	f := newFixture(t, useRedis(redis))
	f.push.SetSendError(errors.New("gateway outage"))
	f.serve()

	f.inviteWorker()

	f.waitForLog("gateway outage")
	contents := redis.Dump()
	assert.Contains(t, contents, apitest.QueryValue[string](f.Server, "SELECT id::text FROM deliveries"))
	for _, value := range []string{deviceToken, f.worker.ID.String(), f.worker.Phone} {
		assert.NotContains(t, contents, value)
	}
}

func TestModeratorsGetOneMailWithoutTheReportersData(t *testing.T) {
	inbox := providertest.StartSMTPServer(t)
	sender, err := notify.NewSMTPSender(config.SMTP{
		Host: "127.0.0.1", Port: inbox.Port, Security: config.SMTPPlaintext,
		From: "server@rozkaam.example", Moderators: []string{"moderators@rozkaam.example"},
	})
	require.NoError(t, err)
	f := newFixture(t, func(options *app.Options) { options.Providers.Mail = sender })
	job := f.NewJob()
	f.serve()

	for range 2 {
		f.worker.Post("/reports", apitest.Object{"targetType": "job", "targetId": job.ID, "reason": "fraud", "text": "marker"}).
			RequireStatus(200)
	}

	f.waitForEmptyOutbox()
	mails := inbox.ListMails()
	require.Len(t, mails, 1)
	_, body, _ := strings.Cut(mails[0].Data, "\r\n\r\n")
	reportID := apitest.QueryValue[string](f.Server, "SELECT id::text FROM reports")
	assert.Equal(t, "Report: "+reportID+"\r\nReason: fraud\r\nTarget: job "+job.ID.String()+"\r\n", body)
}
