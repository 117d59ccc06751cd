package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) GetSettings(
	ctx context.Context, _ contract.GetSettingsRequestObject,
) (contract.GetSettingsResponseObject, error) {
	settings, err := h.Store.GetSettings(ctx, getWorkerID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetSettings200JSONResponse(toSettings(settings)), nil
}

func (h *handler) UpdateSettings(
	ctx context.Context, request contract.UpdateSettingsRequestObject,
) (contract.UpdateSettingsResponseObject, error) {
	settings, err := h.Store.UpdateSettings(ctx, getWorkerID(ctx), model.SettingsUpdate{
		Language:          (*model.Language)(request.Body.Language),
		InvitationsPaused: request.Body.InvitationsPaused,
		JobAlertsEnabled:  request.Body.JobAlertsEnabled,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateSettings200JSONResponse(toSettings(settings)), nil
}

func toSettings(settings model.Settings) contract.Settings {
	return contract.Settings{
		Language:          contract.Language(settings.Language),
		InvitationsPaused: settings.InvitationsPaused,
		JobAlertsEnabled:  settings.JobAlertsEnabled,
	}
}
