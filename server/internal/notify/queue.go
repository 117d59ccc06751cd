package notify

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"time"

	"github.com/hibiken/asynq"

	"rozkaam/server/internal/metrics"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

const (
	workerConcurrency = 20
	taskCheckInterval = 250 * time.Millisecond
	taskTimeout       = time.Minute
	shutdownTimeout   = 5 * time.Second
	minRetryDelay     = 2 * time.Second
	maxRetryDelay     = 10 * time.Minute
	// maxRetryCount is never reached: a delivery becomes stale first. An archived task would keep its
	// ID and block the delivery.
	maxRetryCount = 10_000
)

var queueWeights = map[model.DeliveryKind]int{
	model.DeliveryPush:       8,
	model.DeliveryJobAlert:   1,
	model.DeliveryReportMail: 1,
}

// Config holds the arguments of NewQueue. A nil sender drops the deliveries of its channel.
type Config struct {
	RedisURL string
	// QueuePrefix separates the deployments that share a Redis database.
	QueuePrefix string
	Store       *store.Store
	Push        PushSender
	Mail        MailSender
	Metrics     *metrics.Metrics
	Logger      *slog.Logger
	Now         func() time.Time
}

// Queue moves deliveries from the outbox to asynq and runs them. PostgreSQL is the record of what is
// undelivered, so Redis may lose its data at any time.
type Queue struct {
	config  Config
	redis   asynq.RedisConnOpt
	wakeups chan struct{}
}

// NewQueue returns a Queue. It does not connect to Redis.
func NewQueue(config Config) (*Queue, error) {
	redis, err := asynq.ParseRedisURI(config.RedisURL)
	if err != nil {
		// The parser's error can hold the password.
		return nil, errors.New("the Redis URL must have the form redis://[:password@]host:port[/database]")
	}
	return &Queue{config: config, redis: redis, wakeups: make(chan struct{}, 1)}, nil
}

// Run enqueues and processes deliveries until ctx is done, then waits for the running tasks.
func (queue *Queue) Run(ctx context.Context) error {
	queues := make(map[string]int)
	for kind, weight := range queueWeights {
		queues[queue.getQueueName(kind)] = weight
	}
	server := asynq.NewServer(queue.redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   queues,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: minRetryDelay,
		RetryDelayFunc:           getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{queue.config.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(queue.processTask)); err != nil {
		return fmt.Errorf("start the task server: %w", err)
	}
	defer server.Shutdown()
	queue.runDispatcher(ctx)
	return nil
}

func (queue *Queue) getQueueName(kind model.DeliveryKind) string {
	return queue.config.QueuePrefix + ":" + string(kind)
}

// getRetryDelay doubles with retryCount up to maxRetryDelay, and adds up to 25% of jitter.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	delay := min(minRetryDelay<<min(retryCount, 16), maxRetryDelay)
	return delay + rand.N(delay/4)
}
