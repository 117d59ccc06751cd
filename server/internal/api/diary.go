package api

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListDiaryEntries(
	ctx context.Context, request contract.ListDiaryEntriesRequestObject,
) (contract.ListDiaryEntriesResponseObject, error) {
	page, err := h.Store.ListDiaryEntries(ctx, getWorkerID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListDiaryEntries200JSONResponse{
		Items: mapItems(page.Items, toDiaryEntry), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) SaveDiaryEntry(
	ctx context.Context, request contract.SaveDiaryEntryRequestObject,
) (contract.SaveDiaryEntryResponseObject, error) {
	return contract.SaveDiaryEntry204Response{}, h.Store.SaveDiaryEntry(ctx, model.DiaryEntry{
		ID:           request.ID,
		WorkerID:     getWorkerID(ctx),
		Title:        model.CleanText(request.Body.Title),
		EmployerName: model.CleanText(request.Body.EmployerName),
		Trade:        model.Trade(request.Body.Trade),
		DailyWage:    request.Body.DailyWage,
	})
}

func (h *handler) DeleteDiaryEntry(
	ctx context.Context, request contract.DeleteDiaryEntryRequestObject,
) (contract.DeleteDiaryEntryResponseObject, error) {
	return contract.DeleteDiaryEntry204Response{}, h.Store.DeleteDiaryEntry(ctx, getWorkerID(ctx), request.ID)
}

func (h *handler) SaveDiaryDay(
	ctx context.Context, request contract.SaveDiaryDayRequestObject,
) (contract.SaveDiaryDayResponseObject, error) {
	return contract.SaveDiaryDay204Response{}, h.Store.SaveDiaryDay(ctx, getWorkerID(ctx), model.DiaryDay{
		EntryID: request.ID, Date: request.Date.Time, Portion: string(request.Body.Portion),
	})
}

func (h *handler) DeleteDiaryDay(
	ctx context.Context, request contract.DeleteDiaryDayRequestObject,
) (contract.DeleteDiaryDayResponseObject, error) {
	return contract.DeleteDiaryDay204Response{},
		h.Store.DeleteDiaryDay(ctx, getWorkerID(ctx), request.ID, request.Date.Time)
}

func (h *handler) SaveDiaryPayment(
	ctx context.Context, request contract.SaveDiaryPaymentRequestObject,
) (contract.SaveDiaryPaymentResponseObject, error) {
	return contract.SaveDiaryPayment204Response{}, h.Store.SaveDiaryPayment(ctx, getWorkerID(ctx), model.DiaryPayment{
		EntryID: request.ID,
		ID:      request.PaymentID,
		Kind:    string(request.Body.Kind),
		Amount:  request.Body.Amount,
		Date:    request.Body.Date.Time,
	})
}

func (h *handler) DeleteDiaryPayment(
	ctx context.Context, request contract.DeleteDiaryPaymentRequestObject,
) (contract.DeleteDiaryPaymentResponseObject, error) {
	return contract.DeleteDiaryPayment204Response{},
		h.Store.DeleteDiaryPayment(ctx, getWorkerID(ctx), request.ID, request.PaymentID)
}

func toDiaryEntry(entry model.DiaryEntryDetail) contract.DiaryEntry {
	return contract.DiaryEntry{
		ID:           entry.ID,
		JobID:        entry.JobID,
		Title:        entry.Title,
		EmployerName: entry.EmployerName,
		Trade:        contract.Trade(entry.Trade),
		DailyWage:    entry.DailyWage,
		CreatedAt:    entry.CreatedAt,
		Days:         mapItems(entry.Days, toDiaryDay),
		Payments:     mapItems(entry.Payments, toDiaryPayment),
	}
}

func toDiaryDay(day model.DiaryDay) contract.DiaryDay {
	return contract.DiaryDay{Date: types.Date{Time: day.Date}, Portion: contract.DayPortion(day.Portion)}
}

func toDiaryPayment(payment model.DiaryPayment) contract.DiaryPayment {
	return contract.DiaryPayment{
		ID:     payment.ID,
		Kind:   contract.PaymentKind(payment.Kind),
		Amount: payment.Amount,
		Date:   types.Date{Time: payment.Date},
	}
}
