package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) GetWallet(
	ctx context.Context, request contract.GetWalletRequestObject,
) (contract.GetWalletResponseObject, error) {
	workerID := getWorkerID(ctx)
	page, err := h.Store.ListWalletTransactions(ctx, workerID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	summary, err := h.Store.GetWalletSummary(ctx, workerID)
	if err != nil {
		return nil, err
	}
	return contract.GetWallet200JSONResponse{
		Balance:       summary.Balance,
		Transactions:  mapItems(page.Items, toWalletTransaction),
		NextCursor:    page.NextCursor,
		InviteCode:    summary.InviteCode,
		InviteURL:     h.PublicBaseURL + "/invite/" + summary.InviteCode,
		ReferralCount: summary.ReferralCount,
	}, nil
}

func toWalletTransaction(transaction model.WalletTransaction) contract.WalletTransaction {
	return contract.WalletTransaction{
		ID:        transaction.ID,
		Type:      contract.WalletTransactionType(transaction.Type),
		Amount:    transaction.Amount,
		CreatedAt: transaction.CreatedAt,
	}
}
