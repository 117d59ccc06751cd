package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
)

func (h *handler) DeleteAccount(
	ctx context.Context, _ contract.DeleteAccountRequestObject,
) (contract.DeleteAccountResponseObject, error) {
	if err := h.Store.DeleteAccount(ctx, getWorkerID(ctx)); err != nil {
		return nil, err
	}
	return contract.DeleteAccount204Response{}, nil
}
