package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
	"rozkaam/server/internal/model"
)

// With one connection, the test can flush the statistics of the backend that ran the query.
func useOneConnection(options *app.Options) { options.Config.Database.MaxConnections = 1 }

// insertJobGrid inserts 5,000 jobs within 10 km of apitest.Home.
func insertJobGrid(s *apitest.Server) {
	s.Exec(`
		INSERT INTO jobs (id, employer_id, title, trade, description, daily_wage, lat, lng, locality,
			start_date, duration_days, status, created_at)
		SELECT gen_random_uuid(), $1, 'Job', (ARRAY['mason', 'helper', 'welder'])[1 + n % 3], '', 500 + n % 7 * 100,
			$2::float8 + (n / 100 - 25) * 0.001, $3::float8 + (n % 100 - 50) * 0.001, 'Grid', $4, 5, 'open', now()
		FROM generate_series(1, 5000) n`,
		s.NewEmployer().ID, apitest.Home.Lat, apitest.Home.Lng, model.IndiaDate(s.Clock.Now()))
	s.Exec("ANALYZE jobs")
}

// countIndexReads returns the number of entries that scans have read from each index of jobs.
func countIndexReads(s *apitest.Server) map[string]int {
	require.NoError(s.T, s.Store.GetDB().Exec("SELECT pg_stat_force_next_flush()").Error)
	require.NoError(s.T, s.Store.Ping(s.T.Context()))
	return apitest.QueryValue[map[string]int](s,
		"SELECT jsonb_object_agg(indexrelname, idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'jobs'")
}

func TestNearbyQueryReadsAboutOnePageFromTheMatchingIndex(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, useOneConnection)
	insertJobGrid(s)

	for _, test := range []struct {
		trade   model.Trade
		minWage int
		index   string
	}{
		{"", 0, "jobs_open_location"},
		{"", 900, "jobs_open_location"},
		{model.TradeMason, 0, "jobs_open_trade_location"},
		{model.TradeMason, 900, "jobs_open_trade_location"},
	} {
		search := model.JobSearch{Origin: apitest.Home, RadiusKm: 10, Trade: test.trade, MinWage: test.minWage}
		readsBefore := countIndexReads(s)[test.index]

		page, err := s.Store.ListNearbyJobs(t.Context(), search, model.PageRequest{Limit: 20})

		require.NoError(t, err)
		readCount := countIndexReads(s)[test.index] - readsBefore
		assert.Len(t, page.Items, 20)
		assert.GreaterOrEqual(t, readCount, 2*20, "%+v", test)
		assert.Less(t, readCount, 100, "%+v", test)
	}
}

func TestNearbyQueryLeavesThePlannerSettingsUnchanged(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, useOneConnection)
	_, err := s.Store.CountNearbyJobs(t.Context(), model.JobSearch{Origin: apitest.Home, RadiusKm: 10}, 100)
	require.NoError(t, err)

	var setting string
	require.NoError(t, s.Store.GetDB().Raw("SHOW enable_bitmapscan").Scan(&setting).Error)

	assert.Equal(t, "on", setting)
}
