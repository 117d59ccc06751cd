package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/model"
)

func TestJobAlertTimeIsFromSixToTwentyOneInIndia(t *testing.T) {
	for utcTime, expected := range map[string]bool{
		"00:29:59": false, "00:30:00": true, "15:29:59": true, "15:30:00": false, "20:00:00": false,
	} {
		instant, err := time.Parse(time.DateTime, "2027-01-10 "+utcTime)

		assert.NoError(t, err)
		assert.Equal(t, expected, model.IsJobAlertTime(instant), utcTime)
	}
}

func TestPendingPushIsStale(t *testing.T) {
	evening := time.Date(2027, 1, 10, 20, 0, 0, 0, model.IndiaTimeZone)
	night := evening.Add(90 * time.Minute)
	for name, test := range map[string]struct {
		notification model.Notification
		jobStatus    model.JobStatus
		now          time.Time
		expected     bool
	}{
		"hire at night":            {model.Notification{Type: "hired", CreatedAt: night}, "filled", night, false},
		"hire after 13 hours":      {model.Notification{Type: "hired", CreatedAt: night}, "open", night.Add(13 * time.Hour), true},
		"hire that was read":       {model.Notification{Type: "hired", CreatedAt: night, ReadAt: &night}, "open", night, true},
		"hire, closed job":         {model.Notification{Type: "hired", CreatedAt: night}, "closed", night, true},
		"shortlisting, filled job": {model.Notification{Type: "shortlisted", CreatedAt: night}, "filled", night, true},
		"invitation":               {model.Notification{Type: "invitation", CreatedAt: night}, "open", night, false},
		"invitation, closed job":   {model.Notification{Type: "invitation", CreatedAt: night}, "closed", night, true},
		"alert":                    {model.Notification{Type: "job_alert", CreatedAt: evening}, "open", evening, false},
		"alert, filled job":        {model.Notification{Type: "job_alert", CreatedAt: evening}, "filled", evening, true},
		"alert delayed past 21:00": {model.Notification{Type: "job_alert", CreatedAt: evening}, "open", night, true},
		"alert after 3 hours":      {model.Notification{Type: "job_alert", CreatedAt: evening.Add(-3 * time.Hour)}, "open", evening, true},
	} {
		t.Run(name, func(t *testing.T) {
			push := model.PendingPush{Notification: test.notification, JobStatus: test.jobStatus}

			assert.Equal(t, test.expected, push.IsStale(test.now))
		})
	}
}
