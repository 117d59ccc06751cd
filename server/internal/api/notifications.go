package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) ListNotifications(
	ctx context.Context, request contract.ListNotificationsRequestObject,
) (contract.ListNotificationsResponseObject, error) {
	workerID := getWorkerID(ctx)
	page, err := h.Store.ListNotifications(ctx, workerID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Store.CountUnreadNotifications(ctx, workerID)
	if err != nil {
		return nil, err
	}
	return contract.ListNotifications200JSONResponse{
		Items:       mapItems(page.Items, toNotification),
		NextCursor:  page.NextCursor,
		UnreadCount: unreadCount,
	}, nil
}

func (h *handler) MarkNotificationsRead(
	ctx context.Context, request contract.MarkNotificationsReadRequestObject,
) (contract.MarkNotificationsReadResponseObject, error) {
	if err := h.Store.MarkNotificationsRead(ctx, getWorkerID(ctx), request.Body.NewestID); err != nil {
		return nil, err
	}
	return contract.MarkNotificationsRead204Response{}, nil
}

func (h *handler) SaveDeviceToken(
	ctx context.Context, request contract.SaveDeviceTokenRequestObject,
) (contract.SaveDeviceTokenResponseObject, error) {
	if err := model.ValidatePushToken(request.Body.Token); err != nil {
		return nil, err
	}
	err := h.Store.SaveDeviceToken(ctx, getSession(ctx), request.Body.Token, model.Platform(request.Body.Platform))
	if err != nil {
		return nil, err
	}
	return contract.SaveDeviceToken204Response{}, nil
}

func toNotification(listing model.NotificationListing) contract.Notification {
	notification := contract.Notification{
		ID:           listing.ID,
		Type:         contract.NotificationType(listing.Type),
		Read:         listing.ReadAt != nil,
		CreatedAt:    listing.CreatedAt,
		ReportStatus: (*contract.ReportStatus)(listing.ReportStatus),
	}
	if listing.JobID != nil {
		notification.Job = &contract.NotificationJob{
			ID:           *listing.JobID,
			Title:        listing.JobTitle,
			Trade:        contract.Trade(listing.JobTrade),
			DailyWage:    listing.JobDailyWage,
			EmployerName: listing.EmployerName,
		}
	}
	return notification
}
