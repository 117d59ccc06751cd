package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveDiaryDay marks a day as worked, or changes its portion.
func (s *Store) SaveDiaryDay(ctx context.Context, workerID uuid.UUID, day model.DiaryDay) error {
	if err := model.ValidateDiaryDate(day.Date, s.now()); err != nil {
		return err
	}
	return s.saveToDiary(ctx, workerID, day.EntryID, func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "entry_id"}, {Name: "date"}},
			DoUpdates: clause.AssignmentColumns([]string{"portion"}),
		}).Create(&day).Error
		if err != nil {
			return err
		}
		return checkRowLimit(tx.Model(&model.DiaryDay{}).Where("entry_id = ?", day.EntryID), model.MaxDiaryDayCount)
	})
}

// DeleteDiaryDay clears a day. An absent day or entry is not an error.
func (s *Store) DeleteDiaryDay(ctx context.Context, workerID, entryID uuid.UUID, date time.Time) error {
	return s.deleteFromDiary(ctx, workerID, entryID, func(tx *gorm.DB) error {
		return tx.Delete(&model.DiaryDay{}, "entry_id = ? AND date = ?", entryID, date).Error
	})
}
