package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) CreateJob(
	ctx context.Context, request contract.CreateJobRequestObject,
) (contract.CreateJobResponseObject, error) {
	content, err := fromJobInput(*request.Body).Clean()
	if err != nil {
		return nil, err
	}
	job, err := h.Store.CreateJob(ctx, content, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return contract.CreateJob200JSONResponse(toPartnerJob(job)), nil
}

func (h *handler) UpdateJob(
	ctx context.Context, request contract.UpdateJobRequestObject,
) (contract.UpdateJobResponseObject, error) {
	job, err := h.Store.UpdateJob(ctx, request.ID, fromJobUpdate(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateJob200JSONResponse(toPartnerJob(job)), nil
}

func (h *handler) ListPartnerJobs(
	ctx context.Context, request contract.ListPartnerJobsRequestObject,
) (contract.ListPartnerJobsResponseObject, error) {
	params := request.Params
	page, err := h.Store.ListEmployerJobs(ctx, params.EmployerID, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListPartnerJobs200JSONResponse{Items: mapItems(page.Items, toPartnerJob), NextCursor: page.NextCursor}, nil
}

func fromJobInput(input contract.JobInput) model.Job {
	return model.Job{
		EmployerID:    input.EmployerID,
		Title:         input.Title,
		Trade:         model.Trade(input.Trade),
		Description:   valueOr(input.Description, ""),
		DailyWage:     input.DailyWage,
		Lat:           input.Lat,
		Lng:           input.Lng,
		Locality:      input.Locality,
		StartDate:     input.StartDate.Time,
		DurationDays:  input.DurationDays,
		SiteAddress:   input.SiteAddress,
		ReportingTime: input.ReportingTime,
		ContactPhone:  input.ContactPhone,
	}
}

func fromJobUpdate(input contract.JobUpdate) model.JobUpdate {
	update := model.JobUpdate{
		Title:         input.Title,
		Trade:         (*model.Trade)(input.Trade),
		Description:   input.Description,
		DailyWage:     input.DailyWage,
		Lat:           input.Lat,
		Lng:           input.Lng,
		Locality:      input.Locality,
		DurationDays:  input.DurationDays,
		SiteAddress:   input.SiteAddress,
		ReportingTime: input.ReportingTime,
		ContactPhone:  input.ContactPhone,
		Status:        (*model.JobStatus)(input.Status),
	}
	if input.StartDate != nil {
		update.StartDate = &input.StartDate.Time
	}
	return update
}

func toPartnerJob(job model.Job) contract.PartnerJob {
	return contract.PartnerJob{
		ID:            job.ID,
		EmployerID:    job.EmployerID,
		Title:         job.Title,
		Trade:         contract.Trade(job.Trade),
		Description:   job.Description,
		DailyWage:     job.DailyWage,
		Lat:           job.Lat,
		Lng:           job.Lng,
		Locality:      job.Locality,
		StartDate:     types.Date{Time: job.StartDate},
		DurationDays:  job.DurationDays,
		SiteAddress:   job.SiteAddress,
		ReportingTime: job.ReportingTime,
		ContactPhone:  job.ContactPhone,
		Status:        contract.JobStatus(job.Status),
		CreatedAt:     job.CreatedAt,
	}
}
