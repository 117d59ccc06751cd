package model

import "regexp"

const aadhaarLength = 12

var aadhaarFormat = regexp.MustCompile(`^[2-9][0-9]{11}$`)

var (
	verhoeffMultiplication = [10]string{
		"0123456789", "1234067895", "2340178956", "3401289567", "4012395678",
		"5987604321", "6598710432", "7659821043", "8765932104", "9876543210",
	}
	verhoeffPermutation = [8]string{
		"0123456789", "1576283094", "5803796142", "8916043527",
		"9453126870", "4286573901", "2793806415", "7046913258",
	}
)

// isValidAadhaarNumber checks the length, first digit, palindrome rule and checksum of ASCII digits.
func isValidAadhaarNumber(digits string) bool {
	return aadhaarFormat.MatchString(digits) && !isPalindrome(digits) && hasVerhoeffChecksum(digits)
}

func isPalindrome(digits string) bool {
	for index := range len(digits) / 2 {
		if digits[index] != digits[len(digits)-1-index] {
			return false
		}
	}
	return true
}

func hasVerhoeffChecksum(digits string) bool {
	var checksum byte
	for index := range len(digits) {
		digit := digits[len(digits)-1-index] - '0'
		permuted := verhoeffPermutation[index%8][digit] - '0'
		checksum = verhoeffMultiplication[checksum][permuted] - '0'
	}
	return checksum == 0
}
