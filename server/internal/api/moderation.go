package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListModerationReports(
	ctx context.Context, request contract.ListModerationReportsRequestObject,
) (contract.ListModerationReportsResponseObject, error) {
	params := request.Params
	page, err := h.Store.ListReports(ctx, (*model.ReportStatus)(params.Status), newPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListModerationReports200JSONResponse{
		Items:      mapItems(page.Items, toModerationReport),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) ModerateReport(
	ctx context.Context, request contract.ModerateReportRequestObject,
) (contract.ModerateReportResponseObject, error) {
	report, err := h.Store.ModerateReport(ctx, getAPIKey(ctx).ID, request.ID, model.ReportStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return contract.ModerateReport200JSONResponse(toModerationReport(report)), nil
}

func (h *handler) ModerateJob(
	ctx context.Context, request contract.ModerateJobRequestObject,
) (contract.ModerateJobResponseObject, error) {
	job, err := h.Store.ModerateJob(ctx, getAPIKey(ctx).ID, request.ID, model.JobStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return contract.ModerateJob200JSONResponse(toPartnerJob(job)), nil
}

func (h *handler) ModerateUser(
	ctx context.Context, request contract.ModerateUserRequestObject,
) (contract.ModerateUserResponseObject, error) {
	user, err := h.Store.ModerateUser(ctx, getAPIKey(ctx).ID, request.ID, model.UserStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return contract.ModerateUser200JSONResponse{
		ID:      user.ID,
		AppKind: contract.AppKind(user.AppKind),
		Status:  contract.ModeratedUserStatus(user.Status),
	}, nil
}

func toModerationReport(report model.ReportListing) contract.ModerationReport {
	return contract.ModerationReport{
		ID:         report.ID,
		ReporterID: report.ReporterID,
		TargetType: contract.ReportTargetType(report.TargetType),
		TargetID:   report.TargetID,
		TargetName: report.TargetName,
		EmployerID: report.EmployerID,
		Reason:     contract.ReportReason(report.Reason),
		Text:       report.Text,
		Status:     contract.ReportStatus(report.Status),
		CreatedAt:  report.CreatedAt,
	}
}
