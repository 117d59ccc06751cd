package model

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"
)

const maxDaysUntilStart = 365

// Clean returns the job with its text cleaned and its contact phone in E.164 format, or an error
// that names the invalid field.
func (j Job) Clean() (Job, error) {
	var err error
	if j.Title, err = CleanRequiredText("title", j.Title); err != nil {
		return Job{}, err
	}
	if j.Locality, err = CleanRequiredText("locality", j.Locality); err != nil {
		return Job{}, err
	}
	j.Description = CleanMultilineText(j.Description)
	if j.SiteAddress != nil {
		siteAddress, err := CleanRequiredText("siteAddress", *j.SiteAddress)
		if err != nil {
			return Job{}, err
		}
		j.SiteAddress = &siteAddress
	}
	if j.ContactPhone != nil {
		contactPhone, err := ParsePhone("contactPhone", *j.ContactPhone)
		if err != nil {
			return Job{}, err
		}
		j.ContactPhone = &contactPhone
	}
	return j, nil
}

// CheckDates refuses a job that has already ended or that starts more than a year after now.
func (j Job) CheckDates(now time.Time) error {
	if j.HasEnded(now) {
		return NewFieldError("startDate", "with durationDays, must give a last day of today or later in India")
	}
	if j.StartDate.After(IndiaDate(now).AddDate(0, 0, maxDaysUntilStart)) {
		return NewFieldError("startDate", fmt.Sprintf("must be at most %d days from today", maxDaysUntilStart))
	}
	return nil
}

// HashContent returns a digest of the fields that the employer supplies.
func (j Job) HashContent() ([]byte, error) {
	content, err := json.Marshal([]any{
		j.EmployerID, j.Title, j.Trade, j.Description, j.DailyWage, j.Lat, j.Lng, j.Locality,
		j.StartDate.Format(time.DateOnly), j.DurationDays, j.SiteAddress, j.ReportingTime, j.ContactPhone,
	})
	if err != nil {
		return nil, fmt.Errorf("encode job content: %w", err)
	}
	digest := sha256.Sum256(content)
	return digest[:], nil
}
