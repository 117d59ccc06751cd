package phonetic

// CompareText returns 1 minus the Levenshtein distance of two ASCII strings over the longer length.
func CompareText(first, second string) float64 {
	if first == second {
		return 1
	}
	distances := make([]int, len(second)+1)
	for column := range distances {
		distances[column] = column
	}
	for row := range len(first) {
		diagonal := distances[0]
		distances[0]++
		for column := range len(second) {
			substitution := diagonal
			if first[row] != second[column] {
				substitution++
			}
			diagonal = distances[column+1]
			distances[column+1] = min(substitution, diagonal+1, distances[column]+1)
		}
	}
	return 1 - float64(distances[len(second)])/float64(max(len(first), len(second)))
}
