package model

// Locality is a town, neighbourhood or village with its coordinates.
type Locality struct {
	Name     string
	District string
	State    string
	// Pincode is empty for a built-in town.
	Pincode string
	Position
}

// LocalitySource names a data set that is loaded and replaced as a whole.
type LocalitySource string

// The sources of localities.
const (
	LocalitySourceTowns     LocalitySource = "towns"
	LocalitySourceIndiaPost LocalitySource = "india_post"
)

// LocalityTerm is one text that finds a locality: a name, the end of a name, or a PIN code.
type LocalityTerm struct {
	// Key is the phonetic form that the index looks up.
	Key string
	// Spelling is the lower-case ASCII form that ranking compares.
	Spelling string
	// Weight is added to the text similarity, which is between 0 and 1.
	Weight float64
}

// IndexedLocality is a locality with its search terms.
type IndexedLocality struct {
	Locality
	// Estimated is set when the coordinates are those of another office with the same PIN code.
	Estimated bool
	Terms     []LocalityTerm
}

// LocalityMatch is a locality with the term that a lookup matched.
type LocalityMatch struct {
	Locality
	LocalityTerm
}

// LocalityLookup selects terms by key. Each of Keys, Prefix and SimilarKeys contributes its
// highest-weight matches separately, so approximate matches cannot displace exact ones.
type LocalityLookup struct {
	Keys        []string
	Prefix      string
	SimilarKeys []string
	// State, when not empty, restricts the matches to that state.
	State string
	// Near, when not nil, restricts the matches to a box that extends RadiusKm from that position.
	Near     *Position
	RadiusKm float64
}
