package model

import (
	"cmp"
	"reflect"
	"time"
)

// JobUpdate holds an employer's changes to a job. A nil field is unchanged.
type JobUpdate struct {
	Title         *string
	Trade         *Trade
	Description   *string
	DailyWage     *int
	Lat           *float64
	Lng           *float64
	Locality      *string
	StartDate     *time.Time
	DurationDays  *int
	SiteAddress   *string
	ReportingTime *string
	ContactPhone  *string
	Status        *JobStatus
}

// WithUpdate returns the job after update. The content of a closed or removed job cannot change.
func (j Job) WithUpdate(update JobUpdate, now time.Time) (Job, error) {
	updated, err := j.mergeContent(update).Clean()
	if err != nil {
		return Job{}, err
	}
	if j.isTerminated(now) && !reflect.DeepEqual(updated, j) {
		return Job{}, ErrJobClosed
	}
	if !updated.StartDate.Equal(j.StartDate) || updated.DurationDays != j.DurationDays {
		if err := updated.CheckDates(now); err != nil {
			return Job{}, err
		}
	}
	if update.Status == nil {
		return updated, nil
	}
	return updated.WithStatus(*update.Status, now)
}

func (j Job) mergeContent(update JobUpdate) Job {
	j.Title = *cmp.Or(update.Title, &j.Title)
	j.Trade = *cmp.Or(update.Trade, &j.Trade)
	j.Description = *cmp.Or(update.Description, &j.Description)
	j.DailyWage = *cmp.Or(update.DailyWage, &j.DailyWage)
	j.Lat = *cmp.Or(update.Lat, &j.Lat)
	j.Lng = *cmp.Or(update.Lng, &j.Lng)
	j.Locality = *cmp.Or(update.Locality, &j.Locality)
	j.StartDate = *cmp.Or(update.StartDate, &j.StartDate)
	j.DurationDays = *cmp.Or(update.DurationDays, &j.DurationDays)
	j.SiteAddress = cmp.Or(update.SiteAddress, j.SiteAddress)
	j.ReportingTime = cmp.Or(update.ReportingTime, j.ReportingTime)
	j.ContactPhone = cmp.Or(update.ContactPhone, j.ContactPhone)
	return j
}
