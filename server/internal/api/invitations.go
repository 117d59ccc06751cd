package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListInvitations(
	ctx context.Context, request contract.ListInvitationsRequestObject,
) (contract.ListInvitationsResponseObject, error) {
	page, err := h.Store.ListInvitations(ctx, getWorkerID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListInvitations200JSONResponse{
		Items:        mapItems(page.Items, toInvitation),
		NextCursor:   page.NextCursor,
		PendingCount: page.PendingCount,
	}, nil
}

func (h *handler) ReplyToInvitation(
	ctx context.Context, request contract.ReplyToInvitationRequestObject,
) (contract.ReplyToInvitationResponseObject, error) {
	invitation, err := h.Store.ReplyToInvitation(ctx, getWorkerID(ctx), request.ID, model.InvitationStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return contract.ReplyToInvitation200JSONResponse(toInvitation(invitation)), nil
}

func toInvitation(invitation model.InvitationListing) contract.Invitation {
	return contract.Invitation{
		ID:          invitation.ID,
		JobID:       invitation.JobID,
		EmployerID:  invitation.Job.EmployerID,
		WorkerID:    invitation.WorkerID,
		Status:      contract.InvitationStatus(invitation.Status),
		SentAt:      invitation.SentAt,
		ExpiresAt:   invitation.ExpiresAt(invitation.Job.Job),
		RespondedAt: invitation.RespondedAt,
		Job:         toJob(invitation.Job),
		Engagement:  toEngagement(invitation.Engagement()),
	}
}
