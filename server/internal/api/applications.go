package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ApplyToJob(
	ctx context.Context, request contract.ApplyToJobRequestObject,
) (contract.ApplyToJobResponseObject, error) {
	application, err := h.Store.ApplyToJob(ctx, getWorkerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ApplyToJob200JSONResponse(toApplication(application)), nil
}

func (h *handler) WithdrawApplication(
	ctx context.Context, request contract.WithdrawApplicationRequestObject,
) (contract.WithdrawApplicationResponseObject, error) {
	application, err := h.Store.WithdrawApplication(ctx, getWorkerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.WithdrawApplication200JSONResponse(toApplication(application)), nil
}

func (h *handler) ListApplications(
	ctx context.Context, request contract.ListApplicationsRequestObject,
) (contract.ListApplicationsResponseObject, error) {
	page, err := h.Store.ListApplications(ctx, getWorkerID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListApplications200JSONResponse{
		Items:      mapItems(page.Items, toApplication),
		NextCursor: page.NextCursor,
	}, nil
}

func toApplication(application model.ApplicationListing) contract.Application {
	return contract.Application{
		ID:         application.ID,
		JobID:      application.JobID,
		WorkerID:   application.WorkerID,
		Status:     contract.ApplicationStatus(application.Status),
		CreatedAt:  application.CreatedAt,
		Job:        toJob(application.Job),
		Engagement: toEngagement(application.Engagement()),
	}
}
