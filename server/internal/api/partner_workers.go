package api

import (
	"context"

	"github.com/google/uuid"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListCandidates(
	ctx context.Context, request contract.ListCandidatesRequestObject,
) (contract.ListCandidatesResponseObject, error) {
	page, err := h.Store.ListCandidates(ctx, request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	toCandidate := func(workerID uuid.UUID) contract.Candidate { return contract.Candidate{WorkerID: workerID} }
	return contract.ListCandidates200JSONResponse{Items: mapItems(page.Items, toCandidate), NextCursor: page.NextCursor}, nil
}

func (h *handler) InviteWorker(
	ctx context.Context, request contract.InviteWorkerRequestObject,
) (contract.InviteWorkerResponseObject, error) {
	invitation, job, err := h.Store.InviteWorker(ctx, request.ID, request.Body.WorkerID)
	if err != nil {
		return nil, err
	}
	return contract.InviteWorker200JSONResponse{
		ID:          invitation.ID,
		JobID:       invitation.JobID,
		WorkerID:    invitation.WorkerID,
		Status:      contract.InvitationStatus(invitation.Status),
		SentAt:      invitation.SentAt,
		ExpiresAt:   invitation.ExpiresAt(job),
		RespondedAt: invitation.RespondedAt,
	}, nil
}

func (h *handler) ListJobWorkers(
	ctx context.Context, request contract.ListJobWorkersRequestObject,
) (contract.ListJobWorkersResponseObject, error) {
	page, err := h.Store.ListJobWorkers(ctx, request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListJobWorkers200JSONResponse{Items: mapItems(page.Items, toJobWorker), NextCursor: page.NextCursor}, nil
}

func (h *handler) UpdateApplication(
	ctx context.Context, request contract.UpdateApplicationRequestObject,
) (contract.UpdateApplicationResponseObject, error) {
	application, err := h.Store.DecideApplication(ctx, request.ID, model.ApplicationStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return contract.UpdateApplication200JSONResponse{
		ID:         application.ID,
		JobID:      application.JobID,
		WorkerID:   application.WorkerID,
		Status:     contract.ApplicationStatus(application.Status),
		AgreedWage: application.AgreedWage,
		CreatedAt:  application.CreatedAt,
	}, nil
}

func toJobWorker(worker model.JobWorker) contract.JobWorker {
	return contract.JobWorker{
		WorkerID:          worker.WorkerID,
		ApplicationID:     worker.ApplicationID,
		ApplicationStatus: (*contract.ApplicationStatus)(worker.ApplicationStatus),
		InvitationID:      worker.InvitationID,
		InvitationStatus:  (*contract.InvitationStatus)(worker.InvitationStatus),
		Name:              worker.Name,
		Trade:             (*contract.Trade)(worker.Trade),
		AadhaarVerified:   worker.AadhaarVerified,
		Phone:             worker.Phone,
	}
}
