package store

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"rozkaam/server/internal/model"
)

const (
	localityColumns = "name, district, state, pincode, lat, lng"
	// In prefixCondition, "~" sorts after every character of a key.
	prefixCondition = "key >= @prefix AND key < @prefix || '~'"
	// maxLocalityMatchCount bounds the matches of each part of a model.LocalityLookup.
	maxLocalityMatchCount = 40
	// maxNearestLocalityKm is the distance beyond which a locality does not describe a position.
	maxNearestLocalityKm = 50
)

// FindLocalityMatches returns the terms that lookup selects, each with its locality, in no order.
// A term can occur more than once.
func (s *Store) FindLocalityMatches(ctx context.Context, lookup model.LocalityLookup) ([]model.LocalityMatch, error) {
	arguments := pgx.NamedArgs{
		"keys": lookup.Keys, "similar_keys": lookup.SimilarKeys, "prefix": lookup.Prefix, "state": lookup.State,
	}
	areaFilter := ""
	if lookup.State != "" {
		areaFilter += " AND state = @state"
	}
	if lookup.Near != nil {
		latPerKm, lngPerKm := lookup.Near.DegreesPerKm(lookup.RadiusKm)
		latExtent, lngExtent := latPerKm*lookup.RadiusKm, lngPerKm*lookup.RadiusKm
		arguments["south"], arguments["north"] = lookup.Near.Lat-latExtent, lookup.Near.Lat+latExtent
		arguments["west"], arguments["east"] = lookup.Near.Lng-lngExtent, lookup.Near.Lng+lngExtent
		areaFilter += " AND lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east"
	}

	conditions := []string{"key = ANY(@keys)", "key = ANY(@similar_keys)"}
	if len(lookup.Prefix) == 1 {
		// One letter can start a tenth of all keys, so it reads the partial index of prominent terms.
		conditions = append(conditions, prefixCondition+" AND weight >= 0.06")
	} else if lookup.Prefix != "" {
		conditions = append(conditions, prefixCondition)
	}
	var selections []string
	for _, condition := range conditions {
		selections = append(selections, fmt.Sprintf(`(
			SELECT locality_id, key, spelling, weight FROM locality_terms WHERE %s
			ORDER BY weight DESC, locality_id LIMIT %d)`, condition+areaFilter, maxLocalityMatchCount))
	}

	rows, err := s.pool.Query(ctx, `
		SELECT `+localityColumns+`, key, spelling, weight
		FROM (`+strings.Join(selections, " UNION ALL ")+`) AS terms
		JOIN localities ON id = locality_id`, arguments)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[model.LocalityMatch])
}

// FindNearestLocality returns the locality nearest to position, or model.ErrNotFound when there is
// none within 50 km.
func (s *Store) FindNearestLocality(ctx context.Context, position model.Position) (model.Locality, error) {
	// The index orders by degrees, which are shorter east to west, so several rows are compared.
	var nearby []model.Locality
	err := s.db.WithContext(ctx).Raw(`
		SELECT `+localityColumns+` FROM localities WHERE NOT estimated
		ORDER BY point(lng, lat) <-> point(?, ?) LIMIT 10`, position.Lng, position.Lat).Find(&nearby).Error
	if err != nil {
		return model.Locality{}, err
	}
	slices.SortStableFunc(nearby, func(first, second model.Locality) int {
		return cmp.Compare(position.DistanceKm(first.Position), position.DistanceKm(second.Position))
	})
	if len(nearby) == 0 || position.DistanceKm(nearby[0].Position) > maxNearestLocalityKm {
		return model.Locality{}, model.ErrNotFound
	}
	return nearby[0], nil
}
