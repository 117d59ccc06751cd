package phonetic

import (
	"slices"
	"strings"
)

// keyAlphabet holds the letters that can follow the first letter of a key.
const keyAlphabet = "bcdgijklmnprstu"

var soundFolder = strings.NewReplacer(
	"gunge", "ganj", "gunj", "ganj", "pore", "pur",
	"chh", "c", "cch", "c", "ch", "c", "ce", "si", "ci", "si", "c", "k", "q", "k", "x", "ks",
	"z", "j", "f", "p", "v", "b", "w", "b", "mb", "nb", "mp", "np", "e", "i", "y", "i", "o", "u",
)

// BuildKey folds a lower-case ASCII spelling so that the usual romanisations of one name are
// equal: lakshmi and laxmi, ghaziabad and gajiyabad. It merges similar sounds, drops "a" and "h"
// after the first letter, and collapses repeated letters.
func BuildKey(spelling string) string {
	var key []byte
	for index, letter := range []byte(soundFolder.Replace(spelling)) {
		isOptional := letter == 'a' || letter == 'h'
		isRepeated := index > 0 && letter == key[len(key)-1] && !isDigit(letter)
		if index == 0 || !isOptional && !isRepeated {
			key = append(key, letter)
		}
	}
	return string(key)
}

// ListSimilarKeys returns the keys that are one deletion, insertion, substitution or
// transposition away from key. Digits are never edited: sector 62 is not sector 6.
func ListSimilarKeys(key string) []string {
	var similar []string
	for index := range len(key) + 1 {
		head, tail := key[:index], key[index:]
		for _, letter := range keyAlphabet {
			similar = append(similar, head+string(letter)+tail)
		}
		if tail == "" || isDigit(tail[0]) {
			continue
		}
		similar = append(similar, head+tail[1:])
		for _, letter := range keyAlphabet {
			similar = append(similar, head+string(letter)+tail[1:])
		}
		if len(tail) > 1 {
			similar = append(similar, head+tail[1:2]+tail[:1]+tail[2:])
		}
	}
	slices.Sort(similar)
	return slices.DeleteFunc(slices.Compact(similar), func(other string) bool { return other == key })
}

func isDigit(letter byte) bool {
	return '0' <= letter && letter <= '9'
}
