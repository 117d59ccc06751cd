package locality

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

var (
	// officeSuffixPattern matches an office type (B.O, SO, G.P.O., NDTSO) and what follows it,
	// which is a district name that tells offices of the same name apart.
	officeSuffixPattern = regexp.MustCompile(
		`(?i)\b(?:(?:GDS|ED?|N?D?T?)[BSH]\.? ?O|(?:G\.?)?P\.?O|MDG)\b.*$`)
	// joinedSuffixPattern matches an office type with no space before it: "RampurBO".
	joinedSuffixPattern  = regexp.MustCompile(`([a-z])[BSH]\.?O\.?$`)
	districtLabelPattern = regexp.MustCompile(`(?i)^district | (?:district|division)$`)
	lettersPattern       = regexp.MustCompile(`\pL+`)
	symbolReplacer       = strings.NewReplacer("(", " (", "[", " (", "]", ")", "@", " / ", "`", "")
)

// cleanOfficeName returns the name of the locality that a post office is named after.
func cleanOfficeName(officeName string) string {
	name := collapseSpaces(symbolReplacer.Replace(officeName))
	// A name such as "So Kalan" starts with the letters of an office type.
	firstWord, rest, _ := strings.Cut(name, " ")
	name = strings.TrimRight(firstWord+" "+officeSuffixPattern.ReplaceAllString(rest, ""), " (,-")
	name = joinedSuffixPattern.ReplaceAllString(name, "$1")
	if strings.Count(name, "(") > strings.Count(name, ")") {
		name += ")"
	}
	return normalizeCase(name)
}

// cleanDistrictName drops the word "district", and adds state to a name that is only a direction:
// "East" in Delhi becomes "East Delhi".
func cleanDistrictName(district, state string) string {
	name := normalizeCase(districtLabelPattern.ReplaceAllString(collapseSpaces(district), ""))
	if name != "" && len(slices.DeleteFunc(splitWords(name), isDirection)) == 0 {
		return name + " " + state
	}
	return name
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
