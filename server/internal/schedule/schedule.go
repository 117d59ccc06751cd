// Package schedule runs periodic tasks. Every server runs every task, so a task must be safe to
// run concurrently with itself.
package schedule

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const taskTimeout = 10 * time.Minute

// Task is a periodic task. Spec is a cron expression in India's time zone, or "@every <duration>".
type Task struct {
	Name string
	Spec string
	Run  func(ctx context.Context) error
}

// Run runs tasks until ctx is done, and then waits for those in progress. It skips a task whose
// previous run has not finished. A failure or a panic is logged, and the task runs again on time.
func Run(ctx context.Context, logger *slog.Logger, tasks ...Task) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(model.IndiaTimeZone),
		cron.WithLogger(cronLogger),
		// Recover must be the inner wrapper: after a panic, SkipIfStillRunning would skip every run.
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, task := range tasks {
		if _, err := scheduler.AddFunc(task.Spec, func() { runTask(ctx, logger, task) }); err != nil {
			return fmt.Errorf("schedule task %s with spec %q: %w", task.Name, task.Spec, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func runTask(ctx context.Context, logger *slog.Logger, task Task) {
	taskContext, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := task.Run(taskContext); err != nil && ctx.Err() == nil {
		logger.Error("scheduled task failed", "task", task.Name, "cause", store.DescribeError(err))
	}
}
