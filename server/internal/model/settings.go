package model

// Settings holds a worker's preferences.
type Settings struct {
	Language          Language
	InvitationsPaused bool
	JobAlertsEnabled  bool
}

// SettingsUpdate changes the settings that are not nil.
type SettingsUpdate struct {
	Language          *Language
	InvitationsPaused *bool
	JobAlertsEnabled  *bool
}
