package locality

import (
	"compress/gzip"
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// ImportDirectory replaces the stored post offices with those of India Post's directory at path,
// a .csv or .csv.gz file. It writes progress and a summary to output. A file that cannot be read
// whole changes nothing.
func ImportDirectory(ctx context.Context, database *store.Store, path string, output io.Writer) error {
	fmt.Fprintf(output, "Reading and repairing %s\n", path)
	localities, summary, err := readDirectoryFile(path)
	if err != nil {
		return fmt.Errorf("cannot read %s as India Post's PIN code directory: %w", path, err)
	}
	fmt.Fprintf(output, "Storing %d localities from %d rows\n", len(localities), summary.rowCount)
	if err := database.ReplaceLocalities(ctx, model.LocalitySourceIndiaPost, localities); err != nil {
		return err
	}
	fmt.Fprintf(output, "Imported %d localities\n", len(localities))
	summary.print(output)
	return nil
}

func readDirectoryFile(path string) ([]model.IndexedLocality, directorySummary, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, directorySummary{}, err
	}
	defer file.Close()

	var content io.Reader = file
	if strings.EqualFold(filepath.Ext(path), ".gz") {
		if content, err = gzip.NewReader(file); err != nil {
			return nil, directorySummary{}, fmt.Errorf("the name ends in .gz, but the content is not gzip data: %w", err)
		}
	}
	return readDirectory(content)
}

func (s directorySummary) print(output io.Writer) {
	fmt.Fprintf(output, `Repaired:
%8d with latitude and longitude swapped
%8d with missing or implausible coordinates, moved to the centre of their PIN code
%8d without a state, given that of their PIN code
Skipped:
%8d that are not localities (army post offices, delivery and parcel centres)
%8d duplicates
%8d whose PIN code has no plausible coordinates or no state
`, s.swappedCount, s.estimatedCount, s.stateFillCount, s.nonLocalityCount, s.duplicateCount, s.unlocatedCount)
}
