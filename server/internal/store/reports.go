package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// CreateReport files a report. It returns the earlier one when the worker has used
// input.IdempotencyKey, or has an open report about the target.
func (s *Store) CreateReport(ctx context.Context, workerID uuid.UUID, input model.ReportInput) (model.ReportListing, error) {
	var listing model.ReportListing
	err := s.transact(ctx, func(tx *gorm.DB) error {
		// The exclusive lock serialises one worker's reports, so that a duplicate sees the first.
		if err := lockWorker(tx, workerID, forUpdate); err != nil {
			return err
		}
		report, err := findEarlierReport(tx, workerID, input)
		if isNotFound(err) {
			report, err = s.insertReport(tx, workerID, input)
		}
		if err != nil {
			return err
		}
		listing, err = getReportListing(tx, report.ID)
		return err
	})
	return listing, err
}

// ListWorkerReports returns the reports that a worker has filed, newest first.
func (s *Store) ListWorkerReports(
	ctx context.Context, workerID uuid.UUID, request model.PageRequest,
) (model.Page[model.ReportListing], error) {
	query := selectReportListings(s.db.WithContext(ctx)).Where("reporter_id = ?", workerID)
	return findPage(query, request, keyset{timeColumn: "reports.created_at", idColumn: "reports.id"}, getReportCursor)
}

// ListReports returns the reports with status, or all reports when it is nil, oldest first.
func (s *Store) ListReports(
	ctx context.Context, status *model.ReportStatus, request model.PageRequest,
) (model.Page[model.ReportListing], error) {
	query := selectReportListings(s.db.WithContext(ctx))
	if status != nil {
		query = query.Where("reports.status = ?", *status)
	}
	order := keyset{timeColumn: "reports.created_at", idColumn: "reports.id", oldestFirst: true}
	return findPage(query, request, order, getReportCursor)
}

func findEarlierReport(tx *gorm.DB, workerID uuid.UUID, input model.ReportInput) (model.Report, error) {
	var report model.Report
	if input.IdempotencyKey != nil {
		err := tx.Take(&report, "reporter_id = ? AND idempotency_key = ?", workerID, *input.IdempotencyKey).Error
		if !isNotFound(err) {
			return report, err
		}
	}
	err := tx.Take(&report, "reporter_id = ? AND target_type = ? AND target_id = ? AND status = 'open'",
		workerID, input.TargetType, input.TargetID).Error
	return report, err
}

func (s *Store) insertReport(tx *gorm.DB, workerID uuid.UUID, input model.ReportInput) (model.Report, error) {
	if err := checkReportTarget(tx, input); err != nil {
		return model.Report{}, err
	}
	limit := model.RateLimit{Name: "reports", Subject: workerID.String(), Limit: model.MaxReportsPerDay, Window: 24 * time.Hour}
	if _, err := s.consumeRateLimits(tx, limit); err != nil {
		return model.Report{}, err
	}
	report := model.Report{
		ID: model.NewID(), ReporterID: &workerID, Status: model.ReportStatusOpen,
		TargetType: input.TargetType, TargetID: input.TargetID,
		Reason: input.Reason, Text: input.Text, IdempotencyKey: input.IdempotencyKey,
	}
	if err := tx.Create(&report).Error; err != nil {
		return model.Report{}, err
	}
	return report, queueReportMail(tx, report.ID)
}

// checkReportTarget accepts a job of any status, because a report can wait in the app's outbox.
func checkReportTarget(tx *gorm.DB, input model.ReportInput) error {
	if input.TargetType == model.TargetTypeUser {
		return checkEmployerExists(tx, input.TargetID)
	}
	_, err := getStoredJob(tx, input.TargetID)
	return err
}

func selectReportListings(tx *gorm.DB) *gorm.DB {
	return tx.Table("reports").
		Select("reports.*, COALESCE(jobs.title, employers.name) AS target_name, employers.id AS employer_id").
		Joins("LEFT JOIN jobs ON reports.target_type = 'job' AND jobs.id = reports.target_id").
		Joins("JOIN employers ON employers.id = COALESCE(jobs.employer_id, reports.target_id)")
}

func getReportListing(tx *gorm.DB, reportID uuid.UUID) (model.ReportListing, error) {
	var listing model.ReportListing
	err := selectReportListings(tx).Take(&listing, "reports.id = ?", reportID).Error
	return listing, err
}

func getReportCursor(report model.ReportListing) timeCursor {
	return timeCursor{Time: report.CreatedAt, ID: report.ID}
}
