package model

import "math"

// EarthRadiusKm is the radius of the sphere on which distances are computed.
const EarthRadiusKm = 6371.0

const radiansPerDegree = math.Pi / 180

// Position is a latitude and a longitude in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// DistanceKm returns the haversine distance to other.
func (p Position) DistanceKm(other Position) float64 {
	latSine := math.Sin((other.Lat - p.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((other.Lng - p.Lng) * radiansPerDegree / 2)
	cosines := math.Cos(p.Lat*radiansPerDegree) * math.Cos(other.Lat*radiansPerDegree)
	return 2 * EarthRadiusKm * math.Asin(math.Sqrt(latSine*latSine+cosines*lngSine*lngSine))
}

// DegreesPerKm returns the half-extents, per km of radius, of a box around p that contains the
// circle of any radius up to maxRadiusKm.
func (p Position) DegreesPerKm(maxRadiusKm float64) (lat, lng float64) {
	// The margin keeps a point at exactly the radius inside the box after rounding.
	const margin = 1.001
	lat = margin / (EarthRadiusKm * radiansPerDegree)
	polewardLat := math.Abs(p.Lat) + lat*maxRadiusKm
	return lat, lat / math.Cos(polewardLat*radiansPerDegree)
}
