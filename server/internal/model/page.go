package model

// DefaultPageSize is the page size of a request without a limit.
const DefaultPageSize = 20

// PageRequest selects a page. An empty Cursor selects the first.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is a part of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}
