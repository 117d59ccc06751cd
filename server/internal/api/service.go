package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) GetHealth(context.Context, contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	return contract.GetHealth200JSONResponse{Status: contract.HealthStatusOk}, nil
}

func (h *handler) GetReadiness(
	ctx context.Context, _ contract.GetReadinessRequestObject,
) (contract.GetReadinessResponseObject, error) {
	if h.Store.Ping(ctx) != nil {
		return nil, model.ErrServiceUnavailable
	}
	return contract.GetReadiness200JSONResponse{Status: contract.HealthStatusOk}, nil
}

func (h *handler) GetServiceInfo(
	context.Context, contract.GetServiceInfoRequestObject,
) (contract.GetServiceInfoResponseObject, error) {
	return contract.GetServiceInfo200JSONResponse{
		SupportPhone:         h.SupportPhone,
		SupportEmail:         h.SupportEmail,
		PrivacyURL:           h.PublicBaseURL + "/privacy",
		ReferralRewardRupees: h.ReferralRewardRupees,
		AadhaarAvailable:     h.AadhaarAvailable,
	}, nil
}
