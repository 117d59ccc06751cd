package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rozkaam/server/internal/model"
)

// SaveDiaryPayment records a payment, or corrects the entry's payment with that ID.
func (s *Store) SaveDiaryPayment(ctx context.Context, workerID uuid.UUID, payment model.DiaryPayment) error {
	if err := model.ValidateDiaryDate(payment.Date, s.now()); err != nil {
		return err
	}
	return s.saveToDiary(ctx, workerID, payment.EntryID, func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "entry_id"}, {Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"kind", "amount", "date"}),
		}).Create(&payment).Error
		if err != nil {
			return err
		}
		payments := tx.Model(&model.DiaryPayment{}).Where("entry_id = ?", payment.EntryID)
		return checkRowLimit(payments, model.MaxDiaryPaymentCount)
	})
}

// DeleteDiaryPayment deletes a payment. An absent payment or entry is not an error.
func (s *Store) DeleteDiaryPayment(ctx context.Context, workerID, entryID, paymentID uuid.UUID) error {
	return s.deleteFromDiary(ctx, workerID, entryID, func(tx *gorm.DB) error {
		return tx.Delete(&model.DiaryPayment{}, "entry_id = ? AND id = ?", entryID, paymentID).Error
	})
}
