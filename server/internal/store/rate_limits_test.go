package store_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

var (
	onePerHour   = model.RateLimit{Name: "one", Subject: "subject", Limit: 1, Window: time.Hour}
	threePerHour = model.RateLimit{Name: "three", Subject: "subject", Limit: 3, Window: time.Hour}
)

func TestParallelCallersConsumeExactlyTheLimit(t *testing.T) {
	t.Parallel()
	s := storetest.Open(t, store.Config{})
	var admittedCount atomic.Int32
	var group sync.WaitGroup

	for range 20 {
		group.Go(func() {
			if _, err := s.ConsumeRateLimits(t.Context(), threePerHour); err == nil {
				admittedCount.Add(1)
			} else {
				assert.ErrorIs(t, err, model.ErrRateLimited)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 3, admittedCount.Load())
}

func TestRefusedCallConsumesNoOtherLimit(t *testing.T) {
	t.Parallel()
	s := storetest.Open(t, store.Config{})
	_, err := s.ConsumeRateLimits(t.Context(), threePerHour, onePerHour)
	require.NoError(t, err)

	for range 3 {
		_, err = s.ConsumeRateLimits(t.Context(), threePerHour, onePerHour)
		require.ErrorIs(t, err, model.ErrRateLimited)
	}

	_, err = s.ConsumeRateLimits(t.Context(), threePerHour)
	assert.NoError(t, err)
}
