package model

import "time"

// The limits of the new-job alert. A day is a calendar day in India.
const (
	JobAlertRadiusKm   = 10
	MaxJobAlertsPerDay = 3

	jobAlertStartHour = 6
	jobAlertEndHour   = 21
)

// GetJobAlertWindow returns the interval [start, end) in which alerts are sent on instant's day.
func GetJobAlertWindow(instant time.Time) (start, end time.Time) {
	year, month, day := instant.In(IndiaTimeZone).Date()
	return time.Date(year, month, day, jobAlertStartHour, 0, 0, 0, IndiaTimeZone),
		time.Date(year, month, day, jobAlertEndHour, 0, 0, 0, IndiaTimeZone)
}

// IsJobAlertTime reports whether instant is inside its day's alert window.
func IsJobAlertTime(instant time.Time) bool {
	start, end := GetJobAlertWindow(instant)
	return !instant.Before(start) && instant.Before(end)
}
