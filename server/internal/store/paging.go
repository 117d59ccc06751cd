package store

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"rozkaam/server/internal/model"
)

// keyset is the order of a list: a timestamp column, then an ID column, newest first by default.
type keyset struct {
	timeColumn  string
	idColumn    string
	oldestFirst bool
}

// timeCursor is the position of a row in a keyset.
type timeCursor struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// findPage runs query for one page in the given order. getCursor returns a row's position.
func findPage[T any](
	query *gorm.DB, request model.PageRequest, order keyset, getCursor func(T) timeCursor,
) (model.Page[T], error) {
	comparison, direction := "<", "DESC"
	if order.oldestFirst {
		comparison, direction = ">", "ASC"
	}
	if request.Cursor != "" {
		after, err := decodeCursor[timeCursor](request.Cursor)
		if err != nil {
			return model.Page[T]{}, err
		}
		condition := fmt.Sprintf("(%s, %s) %s (?, ?)", order.timeColumn, order.idColumn, comparison)
		query = query.Where(condition, after.Time, after.ID)
	}
	var rows []T
	orderBy := fmt.Sprintf("%s %s, %s %s", order.timeColumn, direction, order.idColumn, direction)
	if err := query.Order(orderBy).Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return model.Page[T]{}, err
	}
	return buildPage(rows, request.Limit, getCursor)
}

// buildPage turns the rows of a query for limit+1 rows into a page.
func buildPage[T, Cursor any](rows []T, limit int, getCursor func(T) Cursor) (model.Page[T], error) {
	if len(rows) <= limit {
		return model.Page[T]{Items: rows}, nil
	}
	data, err := json.Marshal(getCursor(rows[limit-1]))
	if err != nil {
		return model.Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return model.Page[T]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(data))}, nil
}

// decodeCursor parses a cursor from buildPage. It refuses text that buildPage cannot have
// returned for this Cursor type, such as the cursor of a list with another order.
func decodeCursor[Cursor any](text string) (Cursor, error) {
	var cursor Cursor
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err == nil && json.Unmarshal(data, &cursor) == nil {
		if encoded, err := json.Marshal(cursor); err == nil && string(encoded) == string(data) {
			return cursor, nil
		}
	}
	return cursor, model.NewFieldError("cursor", "must be a nextCursor of this list")
}
