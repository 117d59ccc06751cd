package store

import "gorm.io/gorm"

// GetDB exposes the GORM handle to package store_test.
func (s *Store) GetDB() *gorm.DB { return s.db }
