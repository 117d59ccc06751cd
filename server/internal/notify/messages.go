package notify

import (
	"fmt"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"rozkaam/server/internal/model"
)

type pushText struct{ title, body string }

// pushTexts name no person, employer or place, because a lock screen is public on a shared phone.
var pushTexts = map[model.Language]map[model.NotificationType]pushText{
	model.LanguageEnglish: {
		model.NotificationInvitation:    {"You are invited to a job", "{wage} a day. Tap to accept or decline."},
		model.NotificationShortlisted:   {"You are shortlisted", "The employer is considering you for the job."},
		model.NotificationHired:         {"You are hired", "Tap to see the address, time and phone number."},
		model.NotificationRejected:      {"You were not chosen this time", "Tap to see your applications."},
		model.NotificationJobCancelled:  {"Your job was cancelled", "Tap to check before you go to the site."},
		model.NotificationReportOutcome: {"Your report has an answer", "Tap to see the result."},
		model.NotificationReferral:      {"Your friend has joined", "They joined RozKaam with your invite."},
		model.NotificationJobAlert:      {"New job near you", "{wage} a day. Tap to see and apply."},
	},
	model.LanguageHindi: {
		model.NotificationInvitation:    {"आपको काम पर बुलाया है", "दिहाड़ी {wage}। हाँ या ना कहने के लिए दबाएँ।"},
		model.NotificationShortlisted:   {"आपका नाम सूची में आ गया", "काम देने वाले आपको रखने की सोच रहे हैं।"},
		model.NotificationHired:         {"आपको काम मिल गया", "पता, समय और फ़ोन नंबर देखने के लिए दबाएँ।"},
		model.NotificationRejected:      {"इस बार काम नहीं मिला", "अपनी अर्ज़ियाँ देखने के लिए दबाएँ।"},
		model.NotificationJobCancelled:  {"आपका काम रद्द हो गया", "साइट पर जाने से पहले यहाँ दबाकर देख लें।"},
		model.NotificationReportOutcome: {"आपकी शिकायत का जवाब आया", "नतीजा देखने के लिए दबाएँ।"},
		model.NotificationReferral:      {"आपके साथी जुड़ गए", "वे आपके लिंक से RozKaam पर आए हैं।"},
		model.NotificationJobAlert:      {"आस-पास नया काम आया", "दिहाड़ी {wage}। देखने और अर्ज़ी देने के लिए दबाएँ।"},
	},
}

var rupeePrinter = message.NewPrinter(language.MustParse("en-IN"))

func buildPushPayload(push model.PendingPush) PushPayload {
	text := pushTexts[push.Language][push.Type]
	return PushPayload{
		Platform: push.Platform,
		Title:    text.title,
		Body:     strings.ReplaceAll(text.body, "{wage}", rupeePrinter.Sprintf("₹%d", push.JobDailyWage)),
		Data:     PushData{NotificationID: push.ID, Type: push.Type, JobID: push.JobID},
	}
}

func buildReportMail(report model.PendingReportMail) Mail {
	return Mail{
		Subject: fmt.Sprintf("New RozKaam report: %s", report.Reason),
		Body: fmt.Sprintf("Report: %s\nReason: %s\nTarget: %s %s\n",
			report.ReportID, report.Reason, report.TargetType, report.TargetID),
	}
}
