package notify

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func TestEveryNotificationTypeHasATextInEveryLanguage(t *testing.T) {
	specification, err := contract.GetSpec()
	require.NoError(t, err)
	schemas := specification.Components.Schemas

	for _, language := range schemas["Language"].Value.Enum {
		for _, notificationType := range schemas["NotificationType"].Value.Enum {
			payload := buildPushPayload(model.PendingPush{
				Notification: model.Notification{Type: model.NotificationType(notificationType.(string))},
				Language:     model.Language(language.(string)),
			})

			assert.NotEmpty(t, payload.Title, "%s %s", language, notificationType)
			assert.NotEmpty(t, payload.Body, "%s %s", language, notificationType)
		}
	}
}

func TestJobAlertStatesTheGroupedWage(t *testing.T) {
	payload := buildPushPayload(model.PendingPush{
		Notification: model.Notification{Type: model.NotificationJobAlert},
		Language:     model.LanguageEnglish,
		JobDailyWage: 1200,
	})

	assert.Equal(t, "₹1,200 a day. Tap to see and apply.", payload.Body)
}
