package auth

import (
	"context"
	"runtime"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestGeneratedCodeKeepsLeadingZeros(t *testing.T) {
	service := NewService(Config{BcryptCost: bcrypt.MinCost})

	// One code in ten starts with a zero.
	for range 100 {
		code, _, err := service.generateCode(t.Context())

		require.NoError(t, err)
		assert.Regexp(t, `^[0-9]{6}$`, code)
	}
}

func TestHashingWaitsWhileAQuarterOfTheCPUsHash(t *testing.T) {
	service := NewService(Config{BcryptCost: bcrypt.MinCost})
	require.True(t, service.bcryptSemaphore.TryAcquire(int64(max(1, runtime.GOMAXPROCS(0)/4))))

	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, _, err := service.generateCode(ctx)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
