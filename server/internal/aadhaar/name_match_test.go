package aadhaar

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

type nameCase struct{ name, profileName, aadhaarName string }

func TestNamesOfOnePersonMatch(t *testing.T) {
	for _, test := range []nameCase{
		{"case and spacing", " ramesh  KUMAR", "Ramesh Kumar"},
		{"word order", "Yadav Ramesh", "Ramesh Yadav"},
		{"given name alone", "Ramesh", "Ramesh Kumar Yadav"},
		{"surname only in the profile", "Ramesh Yadav", "Ramesh"},
		{"initial in the profile", "R. K. Yadav", "Ramesh Kumar Yadav"},
		{"initial in the Aadhaar", "Kondapalli Ramesh", "K Ramesh"},
		{"joined words", "Ramlal Meena", "Ram Lal Mina"},
		{"honorific", "Smt. Sunita Devi", "Sunita Devi"},
		{"abbreviation", "Md Irfan", "Mohammed Irfan"},
		{"romanisation", "Laxmi Varma", "Lakshmi Verma"},
		{"only common words", "Kumar Singh", "Kumar Singh"},
		{"Devanagari", "रमेश कुमार", "Ramesh Kumar"},
		{"Devanagari with a nasal", "राजेंद्र सिंह", "Rajender Singh"},
		{"Devanagari with a nukta", "मो. फ़िरोज़ अहमद", "Mohd Firoz Ahmed"},
		{"Devanagari with long vowels", "पूजा देवी", "Pooja Devi"},
		{"Bengali", "রমেশ দাস", "Ramesh Das"},
		{"Gurmukhi", "ਗੁਰਦੀਪ ਸਿੰਘ", "Gurdeep Singh"},
		{"Gujarati", "મહેશ પટેલ", "Mahesh Patel"},
		{"Telugu", "రమేష్", "Ramesh"},
		{"Malayalam", "രാജൻ", "Rajan"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.True(t, isSameName(test.profileName, test.aadhaarName))
		})
	}
}

func TestNamesOfDifferentPeopleDoNotMatch(t *testing.T) {
	for _, test := range []nameCase{
		{"different given name", "Ramesh Kumar", "Rajesh Kumar"},
		{"different given name across scripts", "सुरेश यादव", "Ramesh Yadav"},
		{"different surname", "Ramesh Yadav", "Ramesh Sharma"},
		{"different vowels", "Mohan", "Meena"},
		{"surname alone", "Yadav", "Ramesh Yadav"},
		{"common word alone", "Kumar", "Ramesh Kumar"},
		{"initial and a common word", "R Kumar", "Ramesh Kumar"},
		{"initials alone", "R Y", "Ramesh Yadav"},
		{"no letters", "***", "Ramesh Yadav"},
		{"empty Aadhaar name", "Ramesh", ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.False(t, isSameName(test.profileName, test.aadhaarName))
		})
	}
}
