package auth_test

import (
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/config"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/providertest"
)

func sendThroughKannel(t *testing.T, password string, language model.Language) (providertest.SMS, error) {
	t.Helper()
	const phone = "+917000000001"
	kannel := providertest.StartKannelServer(t)
	gateway := auth.NewKannelGateway(config.Kannel{
		URL: kannel.URL, Username: providertest.KannelUsername, Password: password,
		SenderID: "ROZKAM", EntityID: "1", EnglishTemplateID: "2", HindiTemplateID: "3",
	})
	err := gateway.SendSignInCode(t.Context(), phone, "012345", language)
	return kannel.GetLatestSMS(phone), err
}

func TestKannelSendsEnglishWithItsTemplate(t *testing.T) {
	sms, err := sendThroughKannel(t, providertest.KannelPassword, model.LanguageEnglish)

	require.NoError(t, err)
	assert.Equal(t, "012345 is your RozKaam code. Do not share it with anyone.", sms.Text)
	assert.Equal(t, "ROZKAM", sms.Header.Get("X-Kannel-From"))
	assert.Equal(t, "0", sms.Header.Get("X-Kannel-Coding"))
	assert.Equal(t, "?smpp?entity_id=1&template_id=2", sms.Header.Get("X-Kannel-Meta-Data"))
}

func TestKannelSendsHindiAsOneUnicodeSegment(t *testing.T) {
	sms, err := sendThroughKannel(t, providertest.KannelPassword, model.LanguageHindi)

	require.NoError(t, err)
	assert.Equal(t, "012345 आपका RozKaam कोड है। इसे किसी को न बताएँ।", sms.Text)
	assert.LessOrEqual(t, len(utf16.Encode([]rune(sms.Text))), 70)
	assert.Equal(t, "2", sms.Header.Get("X-Kannel-Coding"))
	assert.Equal(t, "text/plain; charset=UTF-8", sms.Header.Get("Content-Type"))
	assert.Equal(t, "?smpp?entity_id=1&template_id=3", sms.Header.Get("X-Kannel-Meta-Data"))
}

func TestKannelRefusalReportsOnlyTheStatus(t *testing.T) {
	_, err := sendThroughKannel(t, "incorrect-password", model.LanguageEnglish)

	assert.EqualError(t, err, "post to Kannel: unexpected status 403")
}
