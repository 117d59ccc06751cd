package api

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"rozkaam/server/internal/api/contract"
)

const (
	maxBodyBytes   = 16 << 10
	requestTimeout = 15 * time.Second
)

type clientIPContextKey struct{}

func limitBodySize(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// setResponseHeaders keeps personal data out of HTTP caches. A mounted route can override it.
func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func storeClientIP(c *gin.Context) {
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), clientIPContextKey{}, c.ClientIP()))
}

// GetClientIP returns the client's address from a request's context. It honours X-Forwarded-For
// only from RouterOptions.TrustedProxies.
func GetClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPContextKey{}).(string)
	return clientIP
}

// copyContext passes each operation a copy of the pooled *gin.Context. database/sql can read a
// context after the request ends, which races with Gin's reuse of the original.
func copyContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
