package providertest

import (
	"io"
	"net/http"
	"sync"
	"testing"
)

// The credentials that a KannelServer accepts.
const (
	KannelUsername = "rozkaam"
	KannelPassword = "kannel-password"
)

// SMS is a request that a KannelServer has accepted.
type SMS struct {
	Header http.Header
	Text   string
}

// KannelServer answers like Kannel's sendsms interface.
type KannelServer struct {
	URL  string
	Gate Gate

	latestByPhone sync.Map
}

// StartKannelServer starts a KannelServer that stops after the test.
func StartKannelServer(t testing.TB) *KannelServer {
	kannel := &KannelServer{}
	kannel.URL = startHTTPServer(t, &kannel.Gate, func(writer http.ResponseWriter, request *http.Request, body []byte) {
		if request.Header.Get("X-Kannel-Username") != KannelUsername ||
			request.Header.Get("X-Kannel-Password") != KannelPassword {
			http.Error(writer, "Authorization failed for sendsms", http.StatusForbidden)
			return
		}
		kannel.latestByPhone.Store(request.Header.Get("X-Kannel-To"), SMS{Header: request.Header, Text: string(body)})
		writer.WriteHeader(http.StatusAccepted)
		_, _ = io.WriteString(writer, "0: Accepted for delivery")
	})
	return kannel
}

// GetLatestSMS returns the latest SMS to phone, or the zero value.
func (kannel *KannelServer) GetLatestSMS(phone string) SMS {
	value, _ := kannel.latestByPhone.Load(phone)
	sms, _ := value.(SMS)
	return sms
}
