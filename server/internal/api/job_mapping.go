package api

import (
	"github.com/oapi-codegen/runtime/types"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

// toJob omits the site details, which only an Engagement discloses.
func toJob(job model.JobListing) contract.Job {
	return contract.Job{
		ID:                job.ID,
		EmployerID:        job.EmployerID,
		Employer:          toEmployer(job.Employer),
		Title:             job.Title,
		Trade:             contract.Trade(job.Trade),
		Description:       job.Description,
		DailyWage:         job.DailyWage,
		Lat:               job.Lat,
		Lng:               job.Lng,
		Locality:          job.Locality,
		StartDate:         types.Date{Time: job.StartDate},
		DurationDays:      job.DurationDays,
		Status:            contract.JobStatus(job.Status),
		CreatedAt:         job.CreatedAt,
		DistanceKm:        job.DistanceKm,
		ApplicationStatus: (*contract.ApplicationStatus)(job.ApplicationStatus),
	}
}

func toEmployer(employer model.Employer) contract.Employer {
	return contract.Employer{ID: employer.ID, Name: employer.Name, Verified: employer.Verified}
}

func toEngagement(engagement *model.Engagement) *contract.Engagement {
	if engagement == nil {
		return nil
	}
	return &contract.Engagement{
		AgreedWage:    engagement.AgreedWage,
		SiteAddress:   engagement.SiteAddress,
		ReportingTime: engagement.ReportingTime,
		ContactPhone:  engagement.ContactPhone,
		Cancelled:     engagement.Cancelled,
	}
}
