package auth

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
)

const (
	// kannelTimeout leaves time to answer before the app's timeout of 10 s.
	kannelTimeout         = 5 * time.Second
	kannelValidityMinutes = "5"
	kannelCodingGSM       = "0"
	kannelCodingUCS2      = "2"
	kannelMaxReplyBytes   = 1024
)

// smsTemplate must equal the registered DLT template, or the carrier drops the message silently.
// A UCS-2 text must fit in 70 characters, because Kannel truncates it to one segment.
type smsTemplate struct {
	format string
	coding string
	dltID  string
}

// KannelGateway is the SMSGateway for Kannel's sendsms interface.
type KannelGateway struct {
	settings  config.Kannel
	templates map[model.Language]smsTemplate
	client    *http.Client
}

// NewKannelGateway returns a KannelGateway that posts to settings.URL.
func NewKannelGateway(settings config.Kannel) *KannelGateway {
	return &KannelGateway{
		settings: settings,
		templates: map[model.Language]smsTemplate{
			model.LanguageEnglish: {
				format: "%s is your RozKaam code. Do not share it with anyone.",
				coding: kannelCodingGSM,
				dltID:  settings.EnglishTemplateID,
			},
			model.LanguageHindi: {
				format: "%s आपका RozKaam कोड है। इसे किसी को न बताएँ।",
				coding: kannelCodingUCS2,
				dltID:  settings.HindiTemplateID,
			},
		},
		client: &http.Client{
			Timeout: kannelTimeout,
			// A redirect would carry the password header to another host.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// SendSignInCode implements SMSGateway. It uses POST, which keeps the password and code out of URLs.
func (gateway *KannelGateway) SendSignInCode(ctx context.Context, phone, code string, language model.Language) error {
	template := gateway.templates[language]
	text := fmt.Sprintf(template.format, code)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, gateway.settings.URL, strings.NewReader(text))
	if err != nil {
		return err
	}
	dltFields := url.Values{"entity_id": {gateway.settings.EntityID}, "template_id": {template.dltID}}
	request.Header.Set("Content-Type", "text/plain; charset=UTF-8")
	request.Header.Set("X-Kannel-Username", gateway.settings.Username)
	request.Header.Set("X-Kannel-Password", gateway.settings.Password)
	request.Header.Set("X-Kannel-From", gateway.settings.SenderID)
	request.Header.Set("X-Kannel-To", phone)
	request.Header.Set("X-Kannel-Coding", template.coding)
	request.Header.Set("X-Kannel-Validity", kannelValidityMinutes)
	request.Header.Set("X-Kannel-Meta-Data", "?smpp?"+dltFields.Encode())

	response, err := gateway.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to Kannel: %w", err)
	}
	defer response.Body.Close()
	// The reply can quote the phone number. It is read only so that the connection is reused.
	_, _ = io.CopyN(io.Discard, response.Body, kannelMaxReplyBytes)
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("post to Kannel: unexpected status %d", response.StatusCode)
	}
	return nil
}
