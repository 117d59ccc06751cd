package locality

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCleanOfficeName(t *testing.T) {
	for officeName, expected := range map[string]string{
		"Namuna B.O":                 "Namuna",
		"Namuna  S.O. (Patna)":       "Namuna",
		"Namuna SO East Delhi":       "Namuna",
		"NAMUNA NAGAR G.P.O.":        "Namuna Nagar",
		"Namuna NDTSO":               "Namuna",
		"NamunaBO":                   "Namuna",
		"Namuna(Abhyas)B.O":          "Namuna (Abhyas)",
		"Namuna (Abhyas S.O)":        "Namuna (Abhyas)",
		"Namuna @ Abhyas":            "Namuna / Abhyas",
		"XYZ Layout S.O":             "XYZ Layout",
		"So Namuna B.O":              "So Namuna",
		"Namuna Bose Port Colony PO": "Namuna Bose Port Colony",
	} {
		assert.Equal(t, expected, cleanOfficeName(officeName), officeName)
	}
}

func TestCleanDistrictName(t *testing.T) {
	for district, expected := range map[string]string{
		"Pune Division": "Pune", "District Rampur": "Rampur", "SOUTH WEST": "South West Delhi",
		"EAST GODAVARI": "East Godavari", "": "",
	} {
		assert.Equal(t, expected, cleanDistrictName(district, "Delhi"), district)
	}
}
