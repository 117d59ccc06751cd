package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
)

const markerValue = "marker-value"

func TestFailedQueriesAreLoggedWithoutValues(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	var numbers []int

	findErr := s.Store.GetDB().Table("(SELECT ?::text::int) number", markerValue).Find(&numbers).Error
	scanErr := s.Store.GetDB().Raw("SELECT ?::text::int", markerValue).Scan(&numbers).Error

	require.ErrorContains(t, findErr, markerValue)
	require.ErrorContains(t, scanErr, markerValue)
	assert.Regexp(t, `(?s)("query failed" caller=\S+query_logger_test\.go.*SQLSTATE 22P02.*){2}`, s.Logs.String())
	assert.NotContains(t, s.Logs.String(), markerValue)
}

func TestSlowQueriesAreLoggedWithoutValues(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	var texts []string

	require.NoError(t, s.Store.GetDB().Table("(SELECT ?::text FROM pg_sleep(0.5)) slow", markerValue).Find(&texts).Error)
	require.NoError(t, s.Store.GetDB().Raw("SELECT ?::text FROM pg_sleep(0.5)", markerValue).Scan(&texts).Error)

	assert.Regexp(t, `(?s)("slow query".*){2}`, s.Logs.String())
	assert.NotContains(t, s.Logs.String(), markerValue)
}
