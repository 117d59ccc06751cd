package api

import (
	"context"
	"errors"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListSchemes(
	ctx context.Context, _ contract.ListSchemesRequestObject,
) (contract.ListSchemesResponseObject, error) {
	profile, err := h.Store.GetProfile(ctx, getWorkerID(ctx))
	if err != nil {
		return nil, err
	}
	// Without a locality nearby, State is empty and the labour card links to the national site.
	locality, err := h.Store.FindNearestLocality(ctx, model.Position{Lat: profile.Lat, Lng: profile.Lng})
	if err != nil && !errors.Is(err, model.ErrNotFound) {
		return nil, err
	}
	var response contract.ListSchemes200JSONResponse
	for _, scheme := range model.ListSchemes(profile.WorkerProfile, locality.State) {
		response.Items = append(response.Items, toScheme(scheme))
	}
	return response, nil
}

func toScheme(scheme model.Scheme) contract.Scheme {
	converted := contract.Scheme{
		ID:          contract.SchemeID(scheme.ID),
		Name:        scheme.Name,
		Summary:     scheme.Summary,
		OfficialURL: scheme.OfficialURL,
		HintRule:    string(scheme.HintRule),
		MayQualify:  scheme.MayQualify,
	}
	if scheme.Helpline != "" {
		converted.Helpline = &scheme.Helpline
	}
	return converted
}
