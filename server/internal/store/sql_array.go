package store

import (
	"database/sql/driver"
	"fmt"
)

// sqlArray binds a slice as one PostgreSQL array parameter. GORM expands a plain slice into one
// parameter per element, and a statement takes at most 65,535.
type sqlArray[T any] []T

// Value implements driver.Valuer. The pgx driver encodes a []string as an array.
func (elements sqlArray[T]) Value() (driver.Value, error) {
	texts := make([]string, len(elements))
	for index, element := range elements {
		texts[index] = fmt.Sprint(element)
	}
	return texts, nil
}
