package api

import "rozkaam/server/internal/model"

// newPageRequest applies the defaults of the cursor and limit parameters.
func newPageRequest(cursor *string, limit *int) model.PageRequest {
	return model.PageRequest{Cursor: valueOr(cursor, ""), Limit: valueOr(limit, model.DefaultPageSize)}
}

// mapItems converts each item. The result is never nil, so an empty list is encoded as [].
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// valueOr returns the value of an optional field, or fallback when it is absent.
func valueOr[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
