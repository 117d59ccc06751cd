package phonetic

import "strings"

const (
	nukta  = '\u093c'
	virama = '\u094d'
)

var consonants = map[rune]string{
	'क': "k", 'ख': "kh", 'ग': "g", 'घ': "gh", 'ङ': "n",
	'च': "ch", 'छ': "chh", 'ज': "j", 'झ': "jh", 'ञ': "n",
	'ट': "t", 'ठ': "th", 'ड': "d", 'ढ': "dh", 'ण': "n",
	'त': "t", 'थ': "th", 'द': "d", 'ध': "dh", 'न': "n",
	'प': "p", 'फ': "f", 'ब': "b", 'भ': "bh", 'म': "m",
	'य': "y", 'र': "r", 'ल': "l", 'ळ': "l", 'व': "v",
	'श': "sh", 'ष': "sh", 'स': "s", 'ह': "h",
}

var nuktaConsonants = map[rune]string{'ज': "z", 'ड': "r", 'ढ': "rh"}

var vowelSigns = map[rune]string{
	'ा': "a", 'ि': "i", 'ी': "i", 'ु': "u", 'ू': "u", 'ृ': "ri", 'ॅ': "e", 'ॆ': "e", 'े': "e",
	'ै': "ai", 'ॉ': "o", 'ॊ': "o", 'ो': "o", 'ौ': "au", virama: "",
}

var vowelsAndNasals = map[rune]string{
	'अ': "a", 'आ': "a", 'इ': "i", 'ई': "i", 'उ': "u", 'ऊ': "u", 'ऋ': "ri", 'ऍ': "e", 'ए': "e",
	'ऐ': "ai", 'ऑ': "o", 'ओ': "o", 'औ': "au", 'ं': "n", 'ँ': "n",
}

// conventionalSpellings holds the syllables whose usual Latin form is not letter for letter.
var conventionalSpellings = strings.NewReplacer("गांव", "gaon", "गाँव", "gaon", "ज्ञ", "ग्य")

// transliterateDevanagari spells the Devanagari letters of text, which must be in Unicode form
// NFD, in Latin. A consonant keeps its inherent vowel except at the end of a word.
func transliterateDevanagari(text string) string {
	letters := []rune(conventionalSpellings.Replace(text))
	var output strings.Builder
	inherentVowel := ""
	for index, letter := range letters {
		if letter == nukta {
			continue
		}
		if latin, ok := consonants[letter]; ok {
			hasNukta := index+1 < len(letters) && letters[index+1] == nukta
			if modified, ok := nuktaConsonants[letter]; ok && hasNukta {
				latin = modified
			}
			output.WriteString(inherentVowel + latin)
			inherentVowel = "a"
			continue
		}
		if latin, ok := vowelSigns[letter]; ok {
			output.WriteString(latin)
		} else if latin, ok := vowelsAndNasals[letter]; ok {
			output.WriteString(inherentVowel + latin)
		} else {
			output.WriteRune(letter)
		}
		inherentVowel = ""
	}
	return output.String()
}
