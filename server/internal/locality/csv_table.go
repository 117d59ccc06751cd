package locality

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// readTable calls visit for each non-empty row of a CSV file, with the trimmed values of columns
// in the given order. Header names are compared without case, spaces or punctuation.
func readTable(file io.Reader, columns []string, visit func(values []string) error) error {
	reader := csv.NewReader(transform.NewReader(file, unicode.BOMOverride(unicode.UTF8.NewDecoder())))
	reader.FieldsPerRecord = -1

	header, err := readNonEmptyRecord(reader)
	if errors.Is(err, io.EOF) {
		return errors.New("the file is empty")
	}
	if err != nil {
		return err
	}
	indexes, err := locateColumns(header, columns)
	if err != nil {
		return err
	}

	for {
		record, err := readNonEmptyRecord(reader)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		line, _ := reader.FieldPos(0)
		if len(record) <= slices.Max(indexes) || !isBlank(record[min(len(header), len(record)):]) {
			return fmt.Errorf("line %d has %d fields, but the header has %d", line, len(record), len(header))
		}
		values := make([]string, len(indexes))
		for column, index := range indexes {
			values[column] = strings.TrimSpace(record[index])
		}
		if err := visit(values); err != nil {
			return fmt.Errorf("line %d: %w", line, err)
		}
	}
}

func readNonEmptyRecord(reader *csv.Reader) ([]string, error) {
	for {
		record, err := reader.Read()
		if err != nil {
			return nil, fmt.Errorf("read CSV: %w", err)
		}
		if !isBlank(record) {
			return record, nil
		}
	}
}

func locateColumns(header, columns []string) ([]int, error) {
	var indexes []int
	var missing []string
	for _, column := range columns {
		index := slices.IndexFunc(header, func(name string) bool {
			return buildSpelling(name) == buildSpelling(column)
		})
		if index < 0 {
			missing = append(missing, column)
		}
		indexes = append(indexes, index)
	}
	if len(missing) > 0 {
		return nil, fmt.Errorf("the first row must be a comma-separated header; missing columns: %s",
			strings.Join(missing, ", "))
	}
	return indexes, nil
}

func isBlank(fields []string) bool {
	return strings.TrimSpace(strings.Join(fields, "")) == ""
}
