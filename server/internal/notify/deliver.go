package notify

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// outcome is the result of one attempt, and a label of the deliveries metric.
type outcome string

const (
	outcomeSent         outcome = "sent"
	outcomeDropped      outcome = "dropped"
	outcomeTokenInvalid outcome = "token_invalid"
	outcomeFailed       outcome = "failed"
)

// processTask attempts one delivery. asynq retries it when the result is an error.
func (queue *Queue) processTask(ctx context.Context, task *asynq.Task) error {
	deliveryID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("task payload is not a delivery ID: %w", asynq.SkipRetry)
	}
	deliver := queue.deliverPush
	if model.DeliveryKind(task.Type()) == model.DeliveryReportMail {
		deliver = queue.deliverReportMail
	}
	result, err := deliver(ctx, deliveryID)
	if err == nil {
		err = redactStoreError(queue.config.Store.CompleteDelivery(ctx, deliveryID))
	}
	if err != nil {
		result = outcomeFailed
		queue.config.Logger.Warn("delivery failed", "kind", task.Type(), "delivery_id", deliveryID, "error", err)
	}
	queue.config.Metrics.Deliveries.WithLabelValues(task.Type(), string(result)).Inc()
	return err
}

func (queue *Queue) deliverPush(ctx context.Context, deliveryID uuid.UUID) (outcome, error) {
	push, err := queue.config.Store.GetPendingPush(ctx, deliveryID)
	switch {
	case errors.Is(err, model.ErrNotFound):
		return outcomeDropped, nil
	case err != nil:
		return outcomeFailed, redactStoreError(err)
	case queue.config.Push == nil || push.IsStale(queue.config.Now()):
		return outcomeDropped, nil
	}
	err = queue.config.Push.Send(ctx, push.Token, buildPushPayload(push))
	if errors.Is(err, ErrTokenInvalid) {
		return outcomeTokenInvalid, redactStoreError(queue.config.Store.DeleteDeviceToken(ctx, push.Token))
	}
	return outcomeSent, err
}

func (queue *Queue) deliverReportMail(ctx context.Context, deliveryID uuid.UUID) (outcome, error) {
	report, err := queue.config.Store.GetPendingReportMail(ctx, deliveryID)
	switch {
	case errors.Is(err, model.ErrNotFound):
		return outcomeDropped, nil
	case err != nil:
		return outcomeFailed, redactStoreError(err)
	case queue.config.Mail == nil || report.IsStale(queue.config.Now()):
		return outcomeDropped, nil
	}
	return outcomeSent, queue.config.Mail.Send(ctx, buildReportMail(report))
}

// redactStoreError removes row values from err, because asynq stores a task's last error in Redis.
func redactStoreError(err error) error {
	if err == nil {
		return nil
	}
	return errors.New("database: " + store.DescribeError(err))
}
