package model

import (
	"time"

	"github.com/google/uuid"
)

// The limits of a work diary. An entry that a hire opens is stored even above MaxDiaryEntryCount.
const (
	MaxDiaryEntryCount   = 2000
	MaxDiaryDayCount     = 1000
	MaxDiaryPaymentCount = 1000
)

var earliestDiaryDate = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// DiaryEntry is a worker's private record of one job.
type DiaryEntry struct {
	ID       uuid.UUID
	WorkerID uuid.UUID
	// JobID is nil for work that was found elsewhere.
	JobID        *uuid.UUID
	Title        string
	EmployerName string
	Trade        Trade
	DailyWage    int
	CreatedAt    time.Time
}

// DiaryDay is a worked day. Date is midnight UTC of the calendar date, and Portion is full or half.
type DiaryDay struct {
	EntryID uuid.UUID
	Date    time.Time
	Portion string
}

// DiaryPayment is money received, in rupees. Kind is payment or advance.
type DiaryPayment struct {
	EntryID uuid.UUID
	ID      uuid.UUID
	Kind    string
	Amount  int
	Date    time.Time
}

// DiaryEntryDetail is an entry with its days and payments, each in date order.
type DiaryEntryDetail struct {
	DiaryEntry
	Days     []DiaryDay
	Payments []DiaryPayment
}

// ValidateDiaryDate returns an error for the field "date" unless date is from 2020 to tomorrow in
// India. Tomorrow is accepted because a phone's clock can be ahead.
func ValidateDiaryDate(date, now time.Time) error {
	if date.Before(earliestDiaryDate) {
		return NewFieldError("date", "must not be before "+earliestDiaryDate.Format(time.DateOnly))
	}
	if date.After(IndiaDate(now).AddDate(0, 0, 1)) {
		return NewFieldError("date", "must not be after tomorrow in India")
	}
	return nil
}
