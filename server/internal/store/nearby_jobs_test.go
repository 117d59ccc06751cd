package store_test

import (
	"bytes"
	"cmp"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/propertytest"
)

var sampleTrades = []model.Trade{model.TradeMason, model.TradeHelper, model.TradeWelder}

// nearbyFixture holds jobs around apitest.Home, of which visibleJobs pass every rule but the search.
type nearbyFixture struct {
	server      *apitest.Server
	workerID    uuid.UUID
	visibleJobs []model.Job
}

func newNearbyFixture(t *testing.T) nearbyFixture {
	s := apitest.NewServer(t)
	fixture := nearbyFixture{server: s, workerID: s.NewWorker().ID}
	suspendedID, blockedID, blockedByOtherID := s.NewEmployer().ID, s.NewEmployer().ID, s.NewEmployer().ID
	s.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", suspendedID)
	s.Exec("INSERT INTO blocks VALUES ($1, $2, now()), ($3, $4, now())",
		fixture.workerID, blockedID, s.NewWorker().ID, blockedByOtherID)
	hidingChanges := []func(*model.Job){
		apitest.ByEmployer(suspendedID),
		apitest.ByEmployer(blockedID),
		func(job *model.Job) { job.Status = model.JobStatusFilled },
		func(job *model.Job) { job.Status = model.JobStatusRemoved },
		func(job *model.Job) { job.StartDate = job.StartDate.AddDate(0, 0, -job.DurationDays) },
	}

	random := rand.New(rand.NewPCG(1, 2))
	var position model.Position
	for index := range 600 {
		// Two jobs in three repeat the previous position, which gives groups of equal distances.
		if index%30 == 0 {
			position = apitest.Home
		} else if random.IntN(3) == 0 {
			position.Lat = apitest.Home.Lat + random.NormFloat64()*0.2
			position.Lng = apitest.Home.Lng + random.NormFloat64()*0.2
		}
		randomize := func(job *model.Job) {
			job.ID, job.EmployerID = uuid.NewSHA1(uuid.Nil, []byte{byte(index), byte(index >> 8)}), blockedByOtherID
			job.Lat, job.Lng = position.Lat, position.Lng
			job.Trade, job.DailyWage = sampleTrades[random.IntN(len(sampleTrades))], 500+100*random.IntN(6)
		}
		if random.IntN(3) == 0 {
			s.NewJob(randomize, hidingChanges[random.IntN(len(hidingChanges))])
		} else {
			fixture.visibleJobs = append(fixture.visibleJobs, s.NewJob(randomize))
		}
	}
	s.Exec("ANALYZE")
	return fixture
}

func getJobPosition(job model.Job) model.Position { return model.Position{Lat: job.Lat, Lng: job.Lng} }

// drawSearch draws origins on and off a job, and radii that end exactly at a job.
func (f nearbyFixture) drawSearch(t *rapid.T) model.JobSearch {
	origin := getJobPosition(rapid.SampledFrom(f.visibleJobs).Draw(t, "originJob"))
	origin.Lat += rapid.SampledFrom([]float64{0, 0.003, -0.07, 0.6}).Draw(t, "latOffset")
	boundaryKm := origin.DistanceKm(getJobPosition(rapid.SampledFrom(f.visibleJobs).Draw(t, "boundaryJob")))
	return model.JobSearch{
		WorkerID: f.workerID,
		Origin:   origin,
		RadiusKm: rapid.SampledFrom([]float64{5, 10, 25, 50, boundaryKm}).Draw(t, "radiusKm"),
		Trade:    rapid.SampledFrom(append([]model.Trade{""}, sampleTrades...)).Draw(t, "trade"),
		MinWage:  rapid.SampledFrom([]int{0, 700, 1000}).Draw(t, "minWage"),
	}
}

// scanAllJobs is the reference implementation: filter every job, then sort.
func (f nearbyFixture) scanAllJobs(search model.JobSearch) []uuid.UUID {
	getDistanceKm := func(job model.Job) float64 { return search.Origin.DistanceKm(getJobPosition(job)) }
	matches := slices.DeleteFunc(slices.Clone(f.visibleJobs), func(job model.Job) bool {
		return getDistanceKm(job) > search.RadiusKm || job.DailyWage < search.MinWage ||
			(search.Trade != "" && job.Trade != search.Trade)
	})
	slices.SortFunc(matches, func(a, b model.Job) int {
		return cmp.Or(cmp.Compare(getDistanceKm(a), getDistanceKm(b)), bytes.Compare(a.ID[:], b.ID[:]))
	})
	var ids []uuid.UUID
	for _, job := range matches {
		ids = append(ids, job.ID)
	}
	return ids
}

func (f nearbyFixture) listAllPages(t *rapid.T, search model.JobSearch, limit int) []uuid.UUID {
	var ids []uuid.UUID
	request := model.PageRequest{Limit: limit}
	for {
		page, err := f.server.Store.ListNearbyJobs(t.Context(), search, request)
		require.NoError(t, err)
		for _, job := range page.Items {
			ids = append(ids, job.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		require.Len(t, page.Items, limit)
		require.LessOrEqual(t, len(ids), len(f.visibleJobs), "the cursor does not advance")
		request.Cursor = *page.NextCursor
	}
}

func TestNearbyJobPagesEqualAFullScan(t *testing.T) {
	t.Parallel()
	fixture := newNearbyFixture(t)

	propertytest.Check(t, func(t *rapid.T) {
		search := fixture.drawSearch(t)
		limit := rapid.SampledFrom([]int{20, 7, 100}).Draw(t, "limit")

		require.Equal(t, fixture.scanAllJobs(search), fixture.listAllPages(t, search, limit))
	})
}

func TestNearbyJobCountEqualsAFullScan(t *testing.T) {
	t.Parallel()
	fixture := newNearbyFixture(t)

	propertytest.Check(t, func(t *rapid.T) {
		search := fixture.drawSearch(t)

		count, err := fixture.server.Store.CountNearbyJobs(t.Context(), search, model.MaxJobCount)

		require.NoError(t, err)
		require.Equal(t, min(len(fixture.scanAllJobs(search)), model.MaxJobCount), count)
	})
}
