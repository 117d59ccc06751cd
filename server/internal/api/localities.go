package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/model"
)

func (h *handler) SearchLocalities(
	ctx context.Context, request contract.SearchLocalitiesRequestObject,
) (contract.SearchLocalitiesResponseObject, error) {
	results, err := locality.Search(ctx, h.Store, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return contract.SearchLocalities200JSONResponse{Items: mapItems(results, toLocality)}, nil
}

func (h *handler) FindNearestLocality(
	ctx context.Context, request contract.FindNearestLocalityRequestObject,
) (contract.FindNearestLocalityResponseObject, error) {
	nearest, err := h.Store.FindNearestLocality(ctx, model.Position{Lat: request.Body.Lat, Lng: request.Body.Lng})
	if err != nil {
		return nil, err
	}
	return contract.FindNearestLocality200JSONResponse(toLocality(nearest)), nil
}

func toLocality(found model.Locality) contract.Locality {
	converted := contract.Locality{
		Name: found.Name, District: found.District, State: found.State, Lat: found.Lat, Lng: found.Lng,
	}
	if found.Pincode != "" {
		converted.Pincode = &found.Pincode
	}
	return converted
}
