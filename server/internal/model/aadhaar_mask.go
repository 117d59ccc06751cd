package model

import (
	"regexp"
	"strings"
)

const maskedAadhaarDigitCount = 8

// digitSequence matches groups of digits with no letter between them, and the plus sign of a
// phone number.
var digitSequence = regexp.MustCompile(`\+?\p{Nd}(?:[^\p{L}\p{Nd}]*\p{Nd})*`)

// MaskAadhaarNumbers replaces the first 8 digits of each Aadhaar number in text with X. It handles
// any digit script and grouping, and never lengthens text. src/utils/aadhaar.ts mirrors it.
func MaskAadhaarNumbers(text string) string {
	return digitSequence.ReplaceAllStringFunc(text, maskDigitSequence)
}

// maskDigitSequence tests each window of 12 digits. A window that spans a separator must cover
// whole groups; otherwise about half of all pairs of phone numbers would be masked.
func maskDigitSequence(sequence string) string {
	masked := []rune(sequence)
	characters := []rune(NormalizeDigits(sequence))
	isDigitAt := func(index int) bool {
		return index >= 0 && index < len(characters) && characters[index] >= '0' && characters[index] <= '9'
	}
	var digits []rune
	var digitIndexes []int
	for index, character := range characters {
		if isDigitAt(index) {
			digits = append(digits, character)
			digitIndexes = append(digitIndexes, index)
		}
	}

	for position := 0; position+aadhaarLength <= len(digits); position++ {
		start, end := digitIndexes[position], digitIndexes[position+aadhaarLength-1]
		candidate := string(digits[position : position+aadhaarLength])
		isUngrouped := end-start+1 == aadhaarLength
		coversWholeGroups := !isDigitAt(start-1) && !isDigitAt(end+1)
		isPhoneNumber := start > 0 && characters[start-1] == '+' && strings.HasPrefix(candidate, "91")
		if (isUngrouped || coversWholeGroups) && !isPhoneNumber && isValidAadhaarNumber(candidate) {
			for _, index := range digitIndexes[position : position+maskedAadhaarDigitCount] {
				masked[index] = 'X'
			}
		}
	}
	return string(masked)
}
