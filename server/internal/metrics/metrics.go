// Package metrics holds the Prometheus metrics of one server instance.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics is a registry with the server's metrics.
type Metrics struct {
	// Deliveries counts delivery attempts by kind and outcome.
	Deliveries *prometheus.CounterVec
	// PendingDeliveries is the row count of the outbox at the last sweep.
	PendingDeliveries prometheus.Gauge
	// LiveConnections is the number of authenticated WebSocket connections.
	LiveConnections prometheus.Gauge

	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers the server's metrics and those of the Go runtime, the process and the database pool.
func New(getPoolStats func() *pgxpool.Stat) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "rozkaam_database_busy_connections",
		Help: "Connections of the database pool that are in use.",
	}, func() float64 { return float64(getPoolStats().AcquiredConns()) })
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "rozkaam_http_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10},
		}, []string{"method", "route", "status"}),
		Deliveries: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "rozkaam_deliveries_total",
			Help: "Attempts to deliver a push message or a mail.",
		}, []string{"kind", "outcome"}),
		PendingDeliveries: factory.NewGauge(prometheus.GaugeOpts{
			Name: "rozkaam_pending_deliveries",
			Help: "Push messages and mails that are not delivered yet.",
		}),
		LiveConnections: factory.NewGauge(prometheus.GaugeOpts{
			Name: "rozkaam_live_connections",
			Help: "Authenticated WebSocket connections.",
		}),
	}
}

// ObserveRequest is an api.RequestObserver.
func (metrics *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	metrics.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler of GET /metrics.
func (metrics *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(metrics.registry, promhttp.HandlerOpts{}))
	return mux
}
