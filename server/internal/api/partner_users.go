package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) SaveEmployer(
	ctx context.Context, request contract.SaveEmployerRequestObject,
) (contract.SaveEmployerResponseObject, error) {
	phone, err := model.ParsePhone("phone", request.Body.Phone)
	if err != nil {
		return nil, err
	}
	name, err := model.CleanRequiredText("name", request.Body.Name)
	if err != nil {
		return nil, err
	}
	employer, err := h.Store.SaveEmployer(ctx, phone, name, request.Body.Verified)
	if err != nil {
		return nil, err
	}
	return contract.SaveEmployer200JSONResponse(toEmployer(employer)), nil
}

func (h *handler) SaveProfessional(
	ctx context.Context, request contract.SaveProfessionalRequestObject,
) (contract.SaveProfessionalResponseObject, error) {
	phone, err := model.ParsePhone("phone", request.Body.Phone)
	if err != nil {
		return nil, err
	}
	userID, err := h.Store.SaveProfessional(ctx, phone)
	if err != nil {
		return nil, err
	}
	return contract.SaveProfessional200JSONResponse{ID: userID}, nil
}
