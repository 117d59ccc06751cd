package api

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

// Route is a handler outside openapi.yaml. It is logged and has the body limit, but has no
// authentication, validation or timeout. Path is a Gin pattern; Request.PathValue reads its parameters.
type Route struct {
	Method  string
	Path    string
	Handler http.Handler
}

// RouterOptions holds the optional arguments of NewRouter.
type RouterOptions struct {
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For is honoured.
	TrustedProxies []string
	Routes         []Route
	ObserveRequest RequestObserver
}

// NewRouter returns the handler of every route.
func NewRouter(dependencies Dependencies, options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine, err := newEngine(options.TrustedProxies)
	if err != nil {
		return nil, err
	}
	engine.Use(
		logRequests(dependencies.Logger, options.ObserveRequest),
		recoverPanics(dependencies.Logger),
		setResponseHeaders,
		limitBodySize,
		storeClientIP,
	)
	for _, route := range options.Routes {
		engine.Handle(route.Method, route.Path, wrapHandler(route.Handler))
	}

	// Authentication precedes validation, so that an unknown caller's body is never parsed.
	h := &handler{Dependencies: dependencies}
	registerOperations(engine.Group("", limitDuration, h.authenticate(operations), validateRequests(operations)), h)

	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	return compress(engine), nil
}

func newEngine(trustedProxies []string) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	engine.NoRoute(func(c *gin.Context) { writeError(c, model.ErrNotFound) })
	engine.NoMethod(func(c *gin.Context) { writeError(c, model.ErrMethodNotAllowed) })
	if err := engine.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	return engine, nil
}

// registerOperations replaces every default error handler, because each sends err.Error().
func registerOperations(router gin.IRouter, h *handler) {
	writeBindingError := func(c *gin.Context, err error) { writeError(c, describeBindingError(err)) }
	server := contract.NewStrictHandlerWithOptions(h, []contract.StrictMiddlewareFunc{copyContext},
		contract.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeBindingError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	contract.RegisterHandlersWithOptions(router, server, contract.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
}

func wrapHandler(next http.Handler) gin.HandlerFunc {
	return func(c *gin.Context) {
		for _, param := range c.Params {
			c.Request.SetPathValue(param.Key, param.Value)
		}
		next.ServeHTTP(c.Writer, c.Request)
	}
}
