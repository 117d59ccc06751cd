package api

import (
	"context"

	"rozkaam/server/internal/aadhaar"
	"rozkaam/server/internal/api/contract"
)

func (h *handler) StartAadhaarVerification(
	ctx context.Context, request contract.StartAadhaarVerificationRequestObject,
) (contract.StartAadhaarVerificationResponseObject, error) {
	if err := h.Aadhaar.Start(ctx, getWorkerID(ctx), request.Body.Number, request.Body.Consent); err != nil {
		return nil, err
	}
	return contract.StartAadhaarVerification200JSONResponse{ResendAfterSeconds: int(aadhaar.ResendDelay.Seconds())}, nil
}

func (h *handler) ConfirmAadhaarVerification(
	ctx context.Context, request contract.ConfirmAadhaarVerificationRequestObject,
) (contract.ConfirmAadhaarVerificationResponseObject, error) {
	profile, err := h.Aadhaar.Confirm(ctx, getWorkerID(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return contract.ConfirmAadhaarVerification200JSONResponse(toProfile(profile)), nil
}
