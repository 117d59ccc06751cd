package apitest

import "sync"

// SendParallel calls send count times concurrently and returns the responses by index.
func SendParallel(count int, send func(index int) Response) []Response {
	responses := make([]Response, count)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountByStatus returns the number of responses with each HTTP status.
func CountByStatus(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
