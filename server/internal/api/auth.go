package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/auth"
	"rozkaam/server/internal/model"
)

func (h *handler) RequestSignInCode(
	ctx context.Context, request contract.RequestSignInCodeRequestObject,
) (contract.RequestSignInCodeResponseObject, error) {
	language := model.Language(valueOr(request.Body.Language, contract.LanguageEn))
	if err := h.Auth.RequestCode(ctx, request.Body.Phone, language, GetClientIP(ctx)); err != nil {
		return nil, err
	}
	return contract.RequestSignInCode200JSONResponse{ResendAfterSeconds: int(auth.ResendInterval.Seconds())}, nil
}

func (h *handler) VerifySignInCode(
	ctx context.Context, request contract.VerifySignInCodeRequestObject,
) (contract.VerifySignInCodeResponseObject, error) {
	session, token, err := h.Auth.SignIn(ctx, auth.SignInRequest{
		Phone:    request.Body.Phone,
		Code:     request.Body.Code,
		AppKind:  model.AppKind(valueOr(request.Body.AppKind, contract.AppKindWorker)),
		Language: (*model.Language)(request.Body.Language),
	})
	if err != nil {
		return nil, err
	}
	return contract.VerifySignInCode200JSONResponse{
		Token:      token,
		UserID:     session.UserID,
		HasProfile: session.Home != nil,
	}, nil
}

func (h *handler) SignOut(ctx context.Context, _ contract.SignOutRequestObject) (contract.SignOutResponseObject, error) {
	if err := h.Store.DeleteSession(ctx, getSession(ctx)); err != nil {
		return nil, err
	}
	return contract.SignOut204Response{}, nil
}
