package schedule_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/schedule"
)

// runForThreeTicks schedules run once a minute for 3.5 minutes of fake time, and returns the log.
func runForThreeTicks(t *testing.T, run func(context.Context) error) string {
	logs := &apitest.LogBuffer{}
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 210*time.Second)
		defer cancel()
		task := schedule.Task{Name: "test_task", Spec: "* * * * *", Run: run}
		require.NoError(t, schedule.Run(ctx, slog.New(slog.NewTextHandler(logs, nil)), task))
	})
	return logs.String()
}

func TestTaskRunsAgainAfterAPanic(t *testing.T) {
	var runCount atomic.Int32

	runForThreeTicks(t, func(context.Context) error {
		runCount.Add(1)
		panic("test panic")
	})

	assert.EqualValues(t, 3, runCount.Load())
}

func TestTaskFailureIsLoggedWithoutTheErrorText(t *testing.T) {
	logs := runForThreeTicks(t, func(context.Context) error { return errors.New("marker value") })

	assert.Contains(t, logs, "task=test_task")
	assert.NotContains(t, logs, "marker value")
}

func TestTaskIsSkippedWhileItsPreviousRunContinues(t *testing.T) {
	var runCount atomic.Int32

	runForThreeTicks(t, func(ctx context.Context) error {
		runCount.Add(1)
		<-ctx.Done()
		return nil
	})

	assert.EqualValues(t, 1, runCount.Load())
}

func TestRunNamesATaskWithAnInvalidSpec(t *testing.T) {
	err := schedule.Run(t.Context(), slog.New(slog.DiscardHandler), schedule.Task{Name: "test_task", Spec: "often"})

	assert.ErrorContains(t, err, "test_task")
}

func TestRepeatInBatchesProcessesEveryRow(t *testing.T) {
	remainingCount := 1234
	run := schedule.RepeatInBatches(func(_ context.Context, limit int) (int, error) {
		rowCount := min(limit, remainingCount)
		remainingCount -= rowCount
		return rowCount, nil
	})

	require.NoError(t, run(t.Context()))

	assert.Zero(t, remainingCount)
}
