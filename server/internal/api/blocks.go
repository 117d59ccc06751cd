package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) BlockEmployer(
	ctx context.Context, request contract.BlockEmployerRequestObject,
) (contract.BlockEmployerResponseObject, error) {
	if err := h.Store.BlockEmployer(ctx, getWorkerID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.BlockEmployer204Response{}, nil
}

func (h *handler) UnblockEmployer(
	ctx context.Context, request contract.UnblockEmployerRequestObject,
) (contract.UnblockEmployerResponseObject, error) {
	if err := h.Store.UnblockEmployer(ctx, getWorkerID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.UnblockEmployer204Response{}, nil
}

func (h *handler) ListBlocks(
	ctx context.Context, request contract.ListBlocksRequestObject,
) (contract.ListBlocksResponseObject, error) {
	page, err := h.Store.ListBlockedEmployers(ctx, getWorkerID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListBlocks200JSONResponse{Items: mapItems(page.Items, toBlock), NextCursor: page.NextCursor}, nil
}

func toBlock(blocked model.BlockedEmployer) contract.Block {
	return contract.Block{Employer: toEmployer(blocked.Employer), CreatedAt: blocked.BlockedAt}
}
