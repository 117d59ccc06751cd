package providertest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
)

// startHTTPServer serves handle behind gate until the test ends, and returns the URL.
func startHTTPServer(t testing.TB, gate *Gate, handle func(http.ResponseWriter, *http.Request, []byte)) string {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// net/http notices a client's disconnect only after the body is read.
		body, err := io.ReadAll(request.Body)
		if err == nil && gate.Pass(request.Context()) {
			handle(writer, request, body)
		}
	}))
	t.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	return server.URL
}
