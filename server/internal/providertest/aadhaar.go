package providertest

import (
	"io"
	"net/http"
	"testing"
)

// AadhaarServer accepts every start request of the protocol in docs/aadhaar.md.
type AadhaarServer struct {
	URL  string
	Gate Gate
}

// StartAadhaarServer starts an AadhaarServer that stops after the test.
func StartAadhaarServer(t testing.TB) *AadhaarServer {
	aadhaar := &AadhaarServer{}
	aadhaar.URL = startHTTPServer(t, &aadhaar.Gate, func(writer http.ResponseWriter, _ *http.Request, _ []byte) {
		_, _ = io.WriteString(writer, `{"reference": "1"}`)
	})
	return aadhaar
}
