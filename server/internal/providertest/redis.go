package providertest

import (
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// PrepareRedis returns REDIS_URL, or the URL of a new miniredis when it is unset, and a queue prefix
// that isolates the test. The queues are deleted after the test.
func PrepareRedis(t testing.TB) (redisURL, queuePrefix string) {
	t.Helper()
	queuePrefix = "test-" + rand.Text()
	redisURL = os.Getenv("REDIS_URL")
	if redisURL == "" {
		return "redis://" + miniredis.RunT(t).Addr(), queuePrefix
	}
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	t.Cleanup(func() {
		client := redis.NewClient(options)
		defer client.Close()
		require.NoError(t, deleteQueues(context.Background(), client, queuePrefix))
	})
	return redisURL, queuePrefix
}

func deleteQueues(ctx context.Context, client *redis.Client, queuePrefix string) error {
	keys, err := client.Keys(ctx, "asynq:{"+queuePrefix+"*").Result()
	if err != nil {
		return err
	}
	queues, _, err := client.SScan(ctx, "asynq:queues", 0, queuePrefix+"*", 1000).Result()
	if err != nil {
		return err
	}
	_, err = client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, key := range keys {
			pipeline.Del(ctx, key)
		}
		for _, queue := range queues {
			pipeline.SRem(ctx, "asynq:queues", queue)
		}
		return nil
	})
	return err
}
