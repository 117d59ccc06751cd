package store

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/model"
)

// ReplaceLocalities replaces every locality of source in one transaction. Searches read the
// previous rows until it commits.
func (s *Store) ReplaceLocalities(ctx context.Context, source model.LocalitySource, localities []model.IndexedLocality) error {
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// This mode blocks another replacement and admits readers.
		if _, err := tx.Exec(ctx, "LOCK TABLE localities IN SHARE ROW EXCLUSIVE MODE"); err != nil {
			return err
		}
		var lastID int64
		if err := tx.QueryRow(ctx, "SELECT coalesce(max(id), 0) FROM localities").Scan(&lastID); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, "DELETE FROM localities WHERE source = $1", source); err != nil {
			return err
		}
		return copyLocalities(ctx, tx, source, localities, lastID+1)
	})
	if err != nil {
		return fmt.Errorf("replace localities of source %s: %w", source, err)
	}
	// Searches are index-only scans, which need the visibility map that VACUUM writes.
	if _, err := s.pool.Exec(ctx, "VACUUM (ANALYZE) localities, locality_terms"); err != nil {
		return fmt.Errorf("the localities are stored, but VACUUM failed: %w", err)
	}
	return nil
}

func copyLocalities(
	ctx context.Context, tx pgx.Tx, source model.LocalitySource, localities []model.IndexedLocality, firstID int64,
) error {
	var localityRows, termRows [][]any
	for index, locality := range localities {
		id := firstID + int64(index)
		localityRows = append(localityRows, []any{
			id, string(source), locality.Name, locality.District, locality.State, locality.Pincode,
			locality.Lat, locality.Lng, locality.Estimated,
		})
		for _, term := range locality.Terms {
			termRows = append(termRows, []any{
				id, term.Key, term.Spelling, term.Weight, locality.State, locality.Lat, locality.Lng,
			})
		}
	}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"localities"},
		[]string{"id", "source", "name", "district", "state", "pincode", "lat", "lng", "estimated"},
		pgx.CopyFromRows(localityRows))
	if err != nil {
		return err
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"locality_terms"},
		[]string{"locality_id", "key", "spelling", "weight", "state", "lat", "lng"}, pgx.CopyFromRows(termRows))
	return err
}
