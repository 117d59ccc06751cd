package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

// jobFilters holds the query parameters that the job list and the job count share.
type jobFilters struct {
	lat, lng *float64
	radius   *int
	trade    *contract.Trade
	minWage  *int
}

func (h *handler) ListNearbyJobs(
	ctx context.Context, request contract.ListNearbyJobsRequestObject,
) (contract.ListNearbyJobsResponseObject, error) {
	params := request.Params
	search, err := newJobSearch(getSession(ctx), jobFilters{
		lat: params.Lat, lng: params.Lng, radius: (*int)(params.Radius), trade: params.Trade, minWage: params.MinWage,
	})
	if err != nil {
		return nil, err
	}
	page, err := h.Store.ListNearbyJobs(ctx, search, newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListNearbyJobs200JSONResponse{Items: mapItems(page.Items, toJob), NextCursor: page.NextCursor}, nil
}

func (h *handler) CountNearbyJobs(
	ctx context.Context, request contract.CountNearbyJobsRequestObject,
) (contract.CountNearbyJobsResponseObject, error) {
	params := request.Params
	search, err := newJobSearch(getSession(ctx), jobFilters{
		lat: params.Lat, lng: params.Lng, radius: (*int)(params.Radius), trade: params.Trade, minWage: params.MinWage,
	})
	if err != nil {
		return nil, err
	}
	count, err := h.Store.CountNearbyJobs(ctx, search, model.MaxJobCount+1)
	if err != nil {
		return nil, err
	}
	return contract.CountNearbyJobs200JSONResponse{
		Count:  min(count, model.MaxJobCount),
		Capped: count > model.MaxJobCount,
	}, nil
}

func (h *handler) GetJob(ctx context.Context, request contract.GetJobRequestObject) (contract.GetJobResponseObject, error) {
	job, err := h.Store.GetJobListing(ctx, getWorkerID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetJob200JSONResponse(toJob(job)), nil
}

func (h *handler) GetWageGuide(
	ctx context.Context, request contract.GetWageGuideRequestObject,
) (contract.GetWageGuideResponseObject, error) {
	trade := request.Params.Trade
	search, err := newJobSearch(getSession(ctx), jobFilters{radius: new(model.WageGuideRadiusKm), trade: &trade})
	if err != nil {
		return nil, err
	}
	sample, err := h.Store.SampleWages(ctx, search, model.WageGuideSampleSize)
	if err != nil {
		return nil, err
	}
	guide := contract.GetWageGuide200JSONResponse{Trade: trade, JobCount: sample.JobCount}
	if sample.IsRepresentative() {
		guide.MedianWage = &sample.MedianWage
	}
	return guide, nil
}

func newJobSearch(session model.Session, filters jobFilters) (model.JobSearch, error) {
	search := model.JobSearch{
		WorkerID: session.UserID,
		RadiusKm: float64(valueOr(filters.radius, model.DefaultRadiusKm)),
		Trade:    model.Trade(valueOr(filters.trade, "")),
		MinWage:  valueOr(filters.minWage, 0),
	}
	switch {
	case filters.lat != nil && filters.lng != nil:
		search.Origin = model.Position{Lat: *filters.lat, Lng: *filters.lng}
	case filters.lat != nil:
		return model.JobSearch{}, model.NewFieldError("lng", "is required with lat")
	case filters.lng != nil:
		return model.JobSearch{}, model.NewFieldError("lat", "is required with lng")
	case session.Home != nil:
		search.Origin = *session.Home
	default:
		return model.JobSearch{}, model.ErrProfileRequired
	}
	return search, nil
}
