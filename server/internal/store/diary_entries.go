package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveDiaryEntry creates entry, or corrects the title, employer name, trade and wage of the
// worker's entry with that ID.
func (s *Store) SaveDiaryEntry(ctx context.Context, entry model.DiaryEntry) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		err := lockDiaryEntry(tx, entry.WorkerID, entry.ID)
		if errors.Is(err, errDiaryEntryAbsent) {
			return createDiaryEntry(tx, entry)
		}
		if err != nil {
			return err
		}
		return tx.Where("id = ?", entry.ID).Select("title", "employer_name", "trade", "daily_wage").Updates(&entry).Error
	})
}

// DeleteDiaryEntry deletes an entry with its days and payments. An absent entry is not an error.
func (s *Store) DeleteDiaryEntry(ctx context.Context, workerID, entryID uuid.UUID) error {
	return s.deleteFromDiary(ctx, workerID, entryID, func(tx *gorm.DB) error {
		return tx.Delete(&model.DiaryEntry{}, "id = ?", entryID).Error
	})
}

// openDiaryEntry creates the entry for a hire or an accepted invitation, unless the worker has
// one for job.
func openDiaryEntry(tx *gorm.DB, workerID uuid.UUID, job model.Job, agreedWage int) error {
	var employer model.Employer
	if err := tx.Table("employers").Select("name").Take(&employer, "id = ?", job.EmployerID).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.DiaryEntry{
		ID: model.NewID(), WorkerID: workerID, JobID: &job.ID,
		Title: job.Title, EmployerName: employer.Name, Trade: job.Trade, DailyWage: agreedWage,
	}).Error
}

// deleteDiary deletes every entry, day and payment of a worker.
func deleteDiary(tx *gorm.DB, workerID uuid.UUID) error {
	return tx.Delete(&model.DiaryEntry{}, "worker_id = ?", workerID).Error
}

func createDiaryEntry(tx *gorm.DB, entry model.DiaryEntry) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&entry)
	if result.Error != nil {
		return result.Error
	}
	// Another worker created an entry with this ID since lockDiaryEntry.
	if result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return checkRowLimit(tx.Model(&model.DiaryEntry{}).Where("worker_id = ?", entry.WorkerID), model.MaxDiaryEntryCount)
}
