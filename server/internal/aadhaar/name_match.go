package aadhaar

import (
	"slices"
	"strings"
)

// commonWords are shared by too many people to identify one.
var commonWords = []string{
	"kumar", "kumari", "singh", "devi", "kaur", "lal", "prasad", "mohammad", "sheikh", "khan",
	"bai", "bhai", "ben", "begum", "khatun",
}

// isSameName reports whether a profile name and an Aadhaar name can belong to one person. Script,
// spelling, spacing, word order and initials may differ, and one name may omit words of the other.
func isSameName(profileName, aadhaarName string) bool {
	profileWords, aadhaarWords := splitName(profileName), splitName(aadhaarName)
	if len(profileWords) == 0 || len(aadhaarWords) == 0 {
		return false
	}
	if soundsAlike(strings.Join(profileWords, ""), strings.Join(aadhaarWords, "")) {
		return true
	}

	// The Aadhaar name's first distinctive word is usually the given name. Requiring it keeps a
	// surname alone from matching a relative's Aadhaar.
	givenNameIndex := slices.IndexFunc(aadhaarWords, isDistinctive)
	if givenNameIndex < 0 {
		return false
	}
	matches := matchWords(profileWords, aadhaarWords)
	_, hasGivenName := matches[givenNameIndex]
	hasDistinctiveWord := false
	for index, profileWord := range matches {
		if isDistinctive(profileWord) && isDistinctive(aadhaarWords[index]) {
			hasDistinctiveWord = true
		}
	}
	return hasGivenName && hasDistinctiveWord && len(matches) == min(len(profileWords), len(aadhaarWords))
}

// matchWords maps an index of aadhaarWords to its profile word. It uses each word once, and
// matches whole words before initials.
func matchWords(profileWords, aadhaarWords []string) map[int]string {
	matches := map[int]string{}
	unmatched := slices.Clone(profileWords)
	matchesInitial := func(first, second string) bool { return isInitialOf(first, second) || isInitialOf(second, first) }
	for _, isMatch := range []func(first, second string) bool{soundsAlike, matchesInitial} {
		for index, aadhaarWord := range aadhaarWords {
			if _, isMatched := matches[index]; isMatched {
				continue
			}
			position := slices.IndexFunc(unmatched, func(word string) bool { return isMatch(word, aadhaarWord) })
			if position >= 0 {
				matches[index] = unmatched[position]
				unmatched = slices.Delete(unmatched, position, position+1)
			}
		}
	}
	return matches
}

func isDistinctive(word string) bool {
	return len(word) > 1 && !slices.ContainsFunc(commonWords, func(common string) bool { return soundsAlike(word, common) })
}
