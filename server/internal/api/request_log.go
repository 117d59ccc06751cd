package api

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"rozkaam/server/internal/model"
)

const (
	requestIDHeader = "X-Request-Id"
	// statusClientClosedRequest keeps a phone's lost connection from counting as a server error.
	statusClientClosedRequest = 499
	// The keys under which writeError passes its details to logRequests.
	errorCodeKey  = "errorCode"
	errorCauseKey = "errorCause"
)

// RequestObserver receives every completed request. method and route have bounded cardinality.
type RequestObserver func(method, route string, status int, duration time.Duration)

// logRequests logs the route pattern and never the URL, which can hold coordinates or a search.
func logRequests(logger *slog.Logger, observe RequestObserver) gin.HandlerFunc {
	return func(c *gin.Context) {
		start, connectionContext := time.Now(), c.Request.Context()
		requestID := rand.Text()
		c.Header(requestIDHeader, requestID)

		c.Next()

		duration := time.Since(start)
		method, route, status := c.Request.Method, c.FullPath(), c.Writer.Status()
		if route == "" {
			method, route = "ANY", "unmatched"
		}
		if status >= http.StatusInternalServerError && connectionContext.Err() != nil {
			status = statusClientClosedRequest
		}
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("method", method),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Int64("duration_ms", duration.Milliseconds()),
		}
		if code := c.GetString(errorCodeKey); code != "" {
			attributes = append(attributes, slog.String("code", code))
		}
		if cause := c.GetString(errorCauseKey); cause != "" {
			attributes = append(attributes, slog.String("error", cause))
		}
		level := slog.LevelInfo
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		logger.LogAttrs(connectionContext, level, "request", attributes...)
		if observe != nil {
			observe(method, route, status, duration)
		}
	}
}

// recoverPanics logs the type of a panic and its stack. The value can hold request data.
func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		logger.ErrorContext(c.Request.Context(), "panic",
			"request_id", c.Writer.Header().Get(requestIDHeader),
			"type", fmt.Sprintf("%T", value),
			"stack", string(debug.Stack()))
		writeError(c, model.ErrInternal)
	})
}
