package store

import (
	"fmt"

	"rozkaam/server/internal/model"
)

// buildDistanceSQL returns the haversine distance in km from the named arguments @lat and @lng to
// the columns lat and lng of table. It is the asin form; the acos form fails on identical points.
func buildDistanceSQL(table string) string {
	return fmt.Sprintf(`(2 * %[2]v * asin(sqrt(
		sin(radians(%[1]s.lat - @lat) / 2) ^ 2 +
		cos(radians(@lat)) * cos(radians(%[1]s.lat)) * sin(radians(%[1]s.lng - @lng) / 2) ^ 2)))`,
		table, model.EarthRadiusKm)
}
