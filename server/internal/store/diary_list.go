package store

import (
	"context"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// ListDiaryEntries returns a worker's entries, newest first, in three queries for any page size.
func (s *Store) ListDiaryEntries(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.Page[model.DiaryEntryDetail], error) {
	db := s.db.WithContext(ctx)
	entries, err := findPage(db.Where("worker_id = ?", workerID), request,
		keyset{timeColumn: "created_at", idColumn: "id"},
		func(entry model.DiaryEntry) timeCursor { return timeCursor{Time: entry.CreatedAt, ID: entry.ID} })
	if err != nil || len(entries.Items) == 0 {
		return model.Page[model.DiaryEntryDetail]{}, err
	}

	details := make([]model.DiaryEntryDetail, len(entries.Items))
	detailsByID := map[uuid.UUID]*model.DiaryEntryDetail{}
	var entryIDs sqlArray[uuid.UUID]
	for index, entry := range entries.Items {
		details[index].DiaryEntry = entry
		detailsByID[entry.ID] = &details[index]
		entryIDs = append(entryIDs, entry.ID)
	}

	var days []model.DiaryDay
	if err := db.Order("date").Find(&days, "entry_id = ANY(?)", entryIDs).Error; err != nil {
		return model.Page[model.DiaryEntryDetail]{}, err
	}
	for _, day := range days {
		detail := detailsByID[day.EntryID]
		detail.Days = append(detail.Days, day)
	}

	var payments []model.DiaryPayment
	if err := db.Order("date, id").Find(&payments, "entry_id = ANY(?)", entryIDs).Error; err != nil {
		return model.Page[model.DiaryEntryDetail]{}, err
	}
	for _, payment := range payments {
		detail := detailsByID[payment.EntryID]
		detail.Payments = append(detail.Payments, payment)
	}
	return model.Page[model.DiaryEntryDetail]{Items: details, NextCursor: entries.NextCursor}, nil
}
