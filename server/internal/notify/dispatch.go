package notify

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const (
	dispatchBatchSize = 500
	// reenqueueInterval is the time after which an undelivered delivery is enqueued again, in case
	// Redis has lost its task. While the task exists, its ID makes that a no-op.
	reenqueueInterval = time.Minute
)

// Wake makes Run enqueue the due deliveries. It does not block.
func (queue *Queue) Wake() {
	select {
	case queue.wakeups <- struct{}{}:
	default:
	}
}

// Sweep is the periodic task that picks up deliveries whose wakeup, enqueueing or task was lost.
func (queue *Queue) Sweep(ctx context.Context) error {
	queue.Wake()
	count, err := queue.config.Store.CountDeliveries(ctx)
	if err == nil {
		queue.config.Metrics.PendingDeliveries.Set(float64(count))
	}
	return err
}

func (queue *Queue) runDispatcher(ctx context.Context) {
	client := asynq.NewClient(queue.redis)
	defer client.Close()
	queue.Wake()
	for {
		select {
		case <-ctx.Done():
			return
		case <-queue.wakeups:
			if err := queue.dispatchBatch(ctx, client); err != nil && ctx.Err() == nil {
				queue.config.Logger.Warn("enqueueing deliveries failed", "error", store.DescribeError(err))
			}
		}
	}
}

func (queue *Queue) dispatchBatch(ctx context.Context, client *asynq.Client) error {
	deliveries, err := queue.config.Store.ListDueDeliveries(ctx, reenqueueInterval, dispatchBatchSize)
	if err != nil || len(deliveries) == 0 {
		return err
	}
	ids := make([]uuid.UUID, len(deliveries))
	for index, delivery := range deliveries {
		if err := queue.enqueueDelivery(ctx, client, delivery); err != nil {
			return err
		}
		ids[index] = delivery.ID
	}
	if err := queue.config.Store.MarkDeliveriesEnqueued(ctx, ids); err != nil {
		return err
	}
	if len(deliveries) == dispatchBatchSize {
		queue.Wake()
	}
	return nil
}

// enqueueDelivery adds a task whose type is the delivery's kind and whose payload is its ID.
func (queue *Queue) enqueueDelivery(ctx context.Context, client *asynq.Client, delivery model.Delivery) error {
	id := delivery.ID.String()
	_, err := client.EnqueueContext(ctx, asynq.NewTask(string(delivery.Kind), []byte(id)),
		asynq.TaskID(id), asynq.Queue(queue.getQueueName(delivery.Kind)),
		asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
