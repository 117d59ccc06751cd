package seed

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

const (
	wageStepRupees = 50
	// siteOffsetDegrees, about 200 m, separates the jobs of one locality.
	siteOffsetDegrees = 0.002
)

var reportingTimes = []string{"08:00", "08:30", "09:00", "07:30"}

// buildJobs returns the same jobs on every call, except for their dates. employerIDs has the
// order of employers.
func buildJobs(employerIDs []uuid.UUID, now time.Time) []model.Job {
	var jobs []model.Job
	for _, city := range cities {
		for index := range city.jobCount {
			job := buildJob(city, index, now)
			job.EmployerID = employerIDs[index%len(employers)]
			job.ContactPhone = &employers[index%len(employers)].phone
			jobs = append(jobs, job)
		}
	}
	return jobs
}

func buildJob(city city, index int, now time.Time) model.Job {
	template := jobTemplates[index%len(jobTemplates)]
	locality := city.localities[index%len(city.localities)]
	offset := siteOffsetDegrees * float64(index/len(city.localities))
	wageSteps := template.dailyWage*city.wagePercent/100/wageStepRupees + index/len(jobTemplates)
	return model.Job{
		ID:            uuid.NewSHA1(uuid.NameSpaceURL, fmt.Appendf(nil, "rozkaam:sample-job:%s:%d", city.name, index)),
		Title:         template.title,
		Trade:         template.trade,
		Description:   template.description,
		DailyWage:     wageSteps * wageStepRupees,
		Lat:           locality.lat + offset,
		Lng:           locality.lng + offset,
		Locality:      locality.name,
		StartDate:     model.IndiaDate(now).AddDate(0, 0, (index+1)%4),
		DurationDays:  template.durationDays,
		SiteAddress:   new(fmt.Sprintf("Plot %d, Sample Road, %s, %s", index+1, locality.name, city.name)),
		ReportingTime: &reportingTimes[index%len(reportingTimes)],
		CreatedAt:     now.Add(-time.Duration(index+1) * time.Hour),
	}
}
