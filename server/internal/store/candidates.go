package store

import (
	"context"

	"github.com/google/uuid"

	"rozkaam/server/internal/model"
)

// workerCursor is the position in a list in worker ID order. The zero value precedes every worker.
type workerCursor struct {
	WorkerID uuid.UUID `json:"w"`
}

// ListCandidates returns, in ID order, the workers of an open job's trade who accept its employer's
// invitations, and whose home, rounded to model.CandidateGridDegrees, is within
// model.CandidateRadiusKm of it.
func (s *Store) ListCandidates(
	ctx context.Context, jobID uuid.UUID, request model.PageRequest,
) (model.Page[uuid.UUID], error) {
	db := s.db.WithContext(ctx)
	after, err := decodeWorkerCursor(request.Cursor)
	if err != nil {
		return model.Page[uuid.UUID]{}, err
	}
	job, err := getPartnerJob(db, jobID)
	if err != nil {
		return model.Page[uuid.UUID]{}, err
	}
	if job.StatusAt(s.now()) != model.JobStatusOpen {
		return model.Page[uuid.UUID]{}, model.ErrJobClosed
	}

	const radiusKm = model.CandidateRadiusKm
	latPerKm, lngPerKm := model.Position{Lat: job.Lat, Lng: job.Lng}.DegreesPerKm(radiusKm)
	latExtent, lngExtent := latPerKm*radiusKm+model.CandidateGridDegrees, lngPerKm*radiusKm+model.CandidateGridDegrees
	var workerIDs []uuid.UUID
	err = db.Raw(`
		SELECT user_id FROM worker_profiles,
			LATERAL (SELECT round(lat / @grid) * @grid AS lat, round(lng / @grid) * @grid AS lng) rounded
		WHERE trade = @trade AND user_id > @after
			AND worker_profiles.lat BETWEEN @south AND @north AND worker_profiles.lng BETWEEN @west AND @east
			AND `+buildDistanceSQL("rounded")+` <= @radius
			AND (SELECT status = 'active' AND NOT invitations_paused FROM users WHERE id = user_id)
			AND NOT EXISTS (SELECT FROM blocks WHERE worker_id = user_id AND employer_id = @employer)
		ORDER BY user_id LIMIT @limit`,
		map[string]any{
			"trade": job.Trade, "employer": job.EmployerID, "after": after.WorkerID, "limit": request.Limit + 1,
			"lat": job.Lat, "lng": job.Lng, "radius": float64(radiusKm), "grid": model.CandidateGridDegrees,
			"south": job.Lat - latExtent, "north": job.Lat + latExtent,
			"west": job.Lng - lngExtent, "east": job.Lng + lngExtent,
		}).Scan(&workerIDs).Error
	if err != nil {
		return model.Page[uuid.UUID]{}, err
	}
	return buildPage(workerIDs, request.Limit, func(id uuid.UUID) workerCursor { return workerCursor{WorkerID: id} })
}

func decodeWorkerCursor(text string) (workerCursor, error) {
	if text == "" {
		return workerCursor{}, nil
	}
	return decodeCursor[workerCursor](text)
}
