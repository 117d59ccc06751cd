package locality

import (
	"compress/gzip"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
)

// ReadDirectoryFile is ReadDirectory for the file at path, which is gzip data if it ends in .gz.
func ReadDirectoryFile(path string) (Directory, error) {
	file, err := os.Open(path)
	if err != nil {
		return Directory{}, err
	}
	defer file.Close()

	var content io.Reader = file
	if strings.EqualFold(filepath.Ext(path), ".gz") {
		if content, err = gzip.NewReader(file); err != nil {
			return Directory{}, fmt.Errorf("%s is not gzip data: %w", path, err)
		}
	}
	directory, err := ReadDirectory(content)
	if err != nil {
		return Directory{}, fmt.Errorf("cannot read %s as India Post's PIN code directory: %w", path, err)
	}
	return directory, nil
}
