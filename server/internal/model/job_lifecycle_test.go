package model_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/propertytest"
)

var firstWorkday = time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)

func newOpenJob(durationDays int) model.Job {
	return model.Job{Status: model.JobStatusOpen, StartDate: firstWorkday, DurationDays: durationDays}
}

func TestJobStatusOnlyMovesForward(t *testing.T) {
	order := []model.JobStatus{"open", "filled", "closed", "removed"}
	for currentIndex, current := range order {
		for nextIndex, next := range order {
			job := newOpenJob(1)
			job.Status = current

			_, err := job.WithStatus(next, firstWorkday)

			assert.Equal(t, nextIndex >= currentIndex, err == nil, "%s to %s", current, next)
		}
	}
}

func TestJobEndsExactlyWhenItReadsAsClosed(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		job := newOpenJob(rapid.IntRange(1, 365).Draw(t, "durationDays"))
		now := job.EndsAt().Add(time.Duration(rapid.IntRange(-90_000, 90_000).Draw(t, "offsetSeconds")) * time.Second)

		require.Equal(t, job.StatusAt(now) == model.JobStatusClosed, job.HasEnded(now))
	})
}

func TestInvitationExpiresWithAJobThatEndsEarlier(t *testing.T) {
	invitation := model.Invitation{SentAt: firstWorkday}

	expected := time.Date(2027, time.January, 13, 0, 0, 0, 0, model.IndiaTimeZone)
	assert.WithinDuration(t, expected, invitation.ExpiresAt(newOpenJob(2)), 0)
}

func TestInvitationIsPendingUntilTheEndOfItsLifetime(t *testing.T) {
	job, invitation := newOpenJob(30), model.Invitation{Status: model.InvitationStatusPending, SentAt: firstWorkday}
	endOfLifetime := firstWorkday.AddDate(0, 0, 7)

	assert.Equal(t, model.InvitationStatusPending, invitation.StatusAt(job, endOfLifetime.Add(-time.Microsecond)))
	assert.Equal(t, model.InvitationStatusExpired, invitation.StatusAt(job, endOfLifetime))
}

func TestEmployerDecidesOnlyUndecidedApplications(t *testing.T) {
	statuses := []model.ApplicationStatus{"applied", "shortlisted", "hired", "rejected", "withdrawn", "job_closed"}
	var transitions []string
	for _, current := range statuses {
		for _, next := range statuses {
			if current.CanChangeTo(next) {
				transitions = append(transitions, fmt.Sprintf("%s to %s", current, next))
			}
		}
	}

	assert.Equal(t, []string{
		"applied to shortlisted", "applied to hired", "applied to rejected", "shortlisted to hired", "shortlisted to rejected",
	}, transitions)
}
