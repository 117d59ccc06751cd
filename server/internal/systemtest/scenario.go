package systemtest

import (
	"net/http"
	"strings"
	"time"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// Worker is a signed-in worker with a profile and an Android device.
type Worker struct {
	Client
	ID          string
	DeviceToken string
}

// SignUp takes phone through the SMS code, the profile and the device registration, in Hindi.
func (instance *Instance) SignUp(phone string) Worker {
	instance.deployment.t.Helper()
	anonymous := instance.NewClient("")
	anonymous.RequireSuccess(http.MethodPost, "/auth/otp/request", apitest.Object{"phone": phone, "language": "hi"})
	code, _, _ := strings.Cut(instance.deployment.Kannel.GetLatestSMS(phone).Text, " ")
	result := anonymous.RequireSuccess(http.MethodPost, "/auth/otp/verify",
		apitest.Object{"phone": phone, "code": code, "language": "hi"})

	worker := Worker{Client: instance.NewClient(result.GetField("token")), ID: result.GetField("userId")}
	worker.DeviceToken = "device-" + worker.ID
	worker.RequireSuccess(http.MethodPost, "/profile", apitest.NewProfileInput())
	worker.RequireSuccess(http.MethodPut, "/device-token", apitest.Object{"token": worker.DeviceToken, "platform": "android"})
	return worker
}

// RegisterEmployer returns the ID of the deployment's one employer.
func (instance *Instance) RegisterEmployer() string {
	instance.deployment.t.Helper()
	employer := apitest.Object{"phone": "+916000000001", "name": "Test Builders"}
	return instance.NewPartner().RequireSuccess(http.MethodPost, "/partner/employers", employer).GetField("id")
}

// NewJobInput returns a body for POST /partner/jobs. The trade differs from the workers', because
// job alerts depend on the time of day.
func NewJobInput(employerID string) apitest.Object {
	return apitest.Object{
		"employerId": employerID, "title": "Wall painting", "trade": "painter", "dailyWage": 900,
		"lat": apitest.Home.Lat, "lng": apitest.Home.Lng, "locality": "Laxmi Nagar",
		"startDate": model.IndiaDate(time.Now()).Format(time.DateOnly), "durationDays": 30,
		"siteAddress": "Plot 12, Vikas Marg", "reportingTime": "08:30", "contactPhone": "+916000000001",
	}
}
