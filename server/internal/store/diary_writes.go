package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// errDiaryEntryAbsent tells an entry that does not exist from another worker's, which is
// model.ErrNotFound. A replayed deletion succeeds on the first only.
var errDiaryEntryAbsent = errors.New("the diary entry does not exist")

// lockDiaryEntry serialises the worker's diary writes, so that limits hold under concurrency, and
// verifies that the worker owns the entry.
func lockDiaryEntry(tx *gorm.DB, workerID, entryID uuid.UUID) error {
	if err := lockWorker(tx, workerID, forUpdate); err != nil {
		return err
	}
	var entry model.DiaryEntry
	err := tx.Select("worker_id").Take(&entry, "id = ?", entryID).Error
	if isNotFound(err) {
		return errDiaryEntryAbsent
	}
	if err == nil && entry.WorkerID != workerID {
		return model.ErrNotFound
	}
	return err
}

// saveToDiary runs save on an entry of the worker. An absent entry is model.ErrNotFound.
func (s *Store) saveToDiary(ctx context.Context, workerID, entryID uuid.UUID, save func(tx *gorm.DB) error) error {
	err := s.writeToDiary(ctx, workerID, entryID, save)
	if errors.Is(err, errDiaryEntryAbsent) {
		return model.ErrNotFound
	}
	return err
}

// deleteFromDiary runs remove on an entry of the worker. An absent entry is not an error.
func (s *Store) deleteFromDiary(ctx context.Context, workerID, entryID uuid.UUID, remove func(tx *gorm.DB) error) error {
	err := s.writeToDiary(ctx, workerID, entryID, remove)
	if errors.Is(err, errDiaryEntryAbsent) {
		return nil
	}
	return err
}

func (s *Store) writeToDiary(ctx context.Context, workerID, entryID uuid.UUID, write func(tx *gorm.DB) error) error {
	return s.transact(ctx, func(tx *gorm.DB) error {
		if err := lockDiaryEntry(tx, workerID, entryID); err != nil {
			return err
		}
		return write(tx)
	})
}

// checkRowLimit returns model.ErrLimitReached, which rolls the transaction back, when rows
// selects more than limit rows.
func checkRowLimit(rows *gorm.DB, limit int64) error {
	var rowCount int64
	if err := rows.Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount > limit {
		return model.ErrLimitReached
	}
	return nil
}
