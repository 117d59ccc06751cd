package locality_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
	"rozkaam/server/internal/store/storetest"
)

var patnaOffices = []string{"Namuna Nagar, Bihar"}

func openImportedDatabase(t *testing.T) *store.Store {
	t.Helper()
	database := storetest.Open(t, store.Config{})
	require.NoError(t, locality.ImportDirectory(t.Context(), database, sampleDirectoryPath, io.Discard))
	return database
}

func readSampleDirectory(t *testing.T) []byte {
	t.Helper()
	content, err := os.ReadFile(sampleDirectoryPath)
	require.NoError(t, err)
	return content
}

func writeTempFile(t *testing.T, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func compressGzip(t *testing.T, content []byte) []byte {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func TestImportReadsAGzipFileAndPrintsASummary(t *testing.T) {
	t.Parallel()
	database := storetest.Open(t, store.Config{})
	path := writeTempFile(t, "directory.csv.GZ", compressGzip(t, readSampleDirectory(t)))
	var output strings.Builder

	require.NoError(t, locality.ImportDirectory(t.Context(), database, path, &output))

	assert.Contains(t, output.String(), "Storing 7 localities from 8 rows")
	assert.Contains(t, output.String(), " 1 with latitude and longitude swapped")
}

func TestImportReplacesTheEarlierImport(t *testing.T) {
	t.Parallel()
	database := openImportedDatabase(t)
	renamed := bytes.ReplaceAll(readSampleDirectory(t), []byte("Namuna"), []byte("Naya"))

	require.NoError(t, locality.ImportDirectory(t.Context(), database, writeTempFile(t, "new.csv", renamed), io.Discard))

	assert.Equal(t, []string{"Naya Nagar, Bihar"}, searchLabels(t, database, "800901"))
}

func TestImportOfATruncatedFileChangesNothing(t *testing.T) {
	t.Parallel()
	database := openImportedDatabase(t)
	compressed := compressGzip(t, bytes.ReplaceAll(readSampleDirectory(t), []byte("Namuna"), []byte("Naya")))
	path := writeTempFile(t, "directory.csv.gz", compressed[:len(compressed)-4])

	require.ErrorIs(t, locality.ImportDirectory(t.Context(), database, path, io.Discard), io.ErrUnexpectedEOF)

	assert.Equal(t, patnaOffices, searchLabels(t, database, "800901"))
}

func TestFailedReplacementKeepsTheEarlierRows(t *testing.T) {
	t.Parallel()
	database := openImportedDatabase(t)
	unstorable := []model.IndexedLocality{{Terms: []model.LocalityTerm{{Key: "\x00"}}}}

	require.Error(t, database.ReplaceLocalities(t.Context(), model.LocalitySourceIndiaPost, unstorable))

	assert.Equal(t, patnaOffices, searchLabels(t, database, "800901"))
}

func TestLoadTownsIsIdempotentAndKeepsTheDirectory(t *testing.T) {
	t.Parallel()
	database := openImportedDatabase(t)

	for range 2 {
		require.NoError(t, locality.LoadTowns(t.Context(), database))
	}

	delhi, err := database.FindLocalityMatches(t.Context(), model.LocalityLookup{Keys: []string{"#110"}})
	require.NoError(t, err)
	assert.Len(t, delhi, 1)
	assert.Equal(t, patnaOffices, searchLabels(t, database, "800901"))
}
