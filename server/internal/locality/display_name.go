package locality

import (
	"regexp"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

var (
	// officeSuffixPattern matches an office type (B.O, SO, G.P.O., NDBO) and what follows it,
	// which is a district name that tells offices of the same name apart.
	officeSuffixPattern = regexp.MustCompile(
		`(?i)[ .(,-]+(?:(?:ND|ED|D|T)?[BSH]\.? ?O|(?:G\.?)?P\.?O|MDG)\b.*$`)
	districtSuffixPattern = regexp.MustCompile(`(?i)\s+(?:district|division)$`)
	lettersPattern        = regexp.MustCompile(`\pL+`)
)

// cleanOfficeName returns the name of the locality that a post office is named after.
func cleanOfficeName(officeName string) string {
	name := officeSuffixPattern.ReplaceAllString(collapseSpaces(officeName), "")
	if strings.Count(name, "(") > strings.Count(name, ")") {
		name += ")"
	}
	return normalizeCase(name)
}

func cleanDistrictName(district string) string {
	return normalizeCase(districtSuffixPattern.ReplaceAllString(collapseSpaces(district), ""))
}

// normalizeCase puts a name that is all in one case into title case. A name in mixed case is
// kept, because its capitals are abbreviations: "HSR Layout".
func normalizeCase(name string) string {
	if name != strings.ToUpper(name) && name != strings.ToLower(name) {
		return name
	}
	return lettersPattern.ReplaceAllStringFunc(name, cases.Title(language.English).String)
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
