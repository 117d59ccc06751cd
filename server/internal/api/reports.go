package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) CreateReport(
	ctx context.Context, request contract.CreateReportRequestObject,
) (contract.CreateReportResponseObject, error) {
	report, err := h.Store.CreateReport(ctx, getWorkerID(ctx), model.ReportInput{
		TargetType:     model.TargetType(request.Body.TargetType),
		TargetID:       request.Body.TargetID,
		Reason:         model.ReportReason(request.Body.Reason),
		Text:           model.CleanMultilineText(valueOr(request.Body.Text, "")),
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateReport200JSONResponse(toReport(report)), nil
}

func (h *handler) ListReports(
	ctx context.Context, request contract.ListReportsRequestObject,
) (contract.ListReportsResponseObject, error) {
	page, err := h.Store.ListWorkerReports(ctx, getWorkerID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListReports200JSONResponse{Items: mapItems(page.Items, toReport), NextCursor: page.NextCursor}, nil
}

func toReport(report model.ReportListing) contract.Report {
	return contract.Report{
		ID:         report.ID,
		TargetType: contract.ReportTargetType(report.TargetType),
		TargetID:   report.TargetID,
		TargetName: report.TargetName,
		Reason:     contract.ReportReason(report.Reason),
		Text:       report.Text,
		Status:     contract.ReportStatus(report.Status),
		CreatedAt:  report.CreatedAt,
	}
}
