package model_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/propertytest"
)

func TestDistanceFromDelhiToMumbai(t *testing.T) {
	delhi, mumbai := model.Position{Lat: 28.6139, Lng: 77.2090}, model.Position{Lat: 19.0760, Lng: 72.8777}

	assert.InDelta(t, 1148, delhi.DistanceKm(mumbai), 1)
}

func TestBoxOfDegreesPerKmContainsTheCircle(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		centre := model.Position{Lat: rapid.Float64Range(6, 38).Draw(t, "lat"), Lng: 77}
		latOffset := float64(rapid.IntRange(-5000, 5000).Draw(t, "latOffset")) / 10_000
		lngOffset := float64(rapid.IntRange(-5000, 5000).Draw(t, "lngOffset")) / 10_000
		distanceKm := centre.DistanceKm(model.Position{Lat: centre.Lat + latOffset, Lng: centre.Lng + lngOffset})

		latDegreesPerKm, lngDegreesPerKm := centre.DegreesPerKm(distanceKm)

		assert.LessOrEqual(t, math.Abs(latOffset), latDegreesPerKm*distanceKm)
		assert.LessOrEqual(t, math.Abs(lngOffset), lngDegreesPerKm*distanceKm)
	})
}
