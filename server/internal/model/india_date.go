package model

import "time"

// IndiaTimeZone is Asia/Kolkata, which has a fixed offset of 5 h 30 min.
var IndiaTimeZone = time.FixedZone("IST", (5*60+30)*60)

// IndiaDate returns the calendar date in India at instant, as midnight UTC of that date.
func IndiaDate(instant time.Time) time.Time {
	year, month, day := instant.In(IndiaTimeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
