package apitest

import (
	"strings"
	"sync"
)

// LogBuffer collects log output. It is safe for concurrent use.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
