package pages

import (
	"embed"
	"encoding/json"
	"fmt"
	"net/http"

	"golang.org/x/text/language"

	"rozkaam/server/internal/model"
)

// The app bundles privacy/*.json too, so the notice has one source.
//
//go:embed texts privacy
var textFiles embed.FS

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Hindi})

var translations = map[model.Language]translation{
	model.LanguageEnglish: mustLoadTranslation(model.LanguageEnglish, model.LanguageHindi),
	model.LanguageHindi:   mustLoadTranslation(model.LanguageHindi, model.LanguageEnglish),
}

type translation struct {
	Language      model.Language
	OtherLanguage model.Language
	Text          map[string]string
	Privacy       privacyNotice
}

type privacyNotice struct {
	Title    string
	Intro    string
	Sections []struct {
		ID      string
		Heading string
		Points  []string
	}
}

// selectLanguage uses the lang parameter, then Accept-Language, then English.
func selectLanguage(r *http.Request) model.Language {
	tag, _ := language.MatchStrings(languageMatcher, r.URL.Query().Get("lang"), r.Header.Get("Accept-Language"))
	base, _ := tag.Base()
	return model.Language(base.String())
}

func mustLoadTranslation(language, otherLanguage model.Language) translation {
	loaded := translation{Language: language, OtherLanguage: otherLanguage}
	mustDecodeFile(fmt.Sprintf("texts/%s.json", language), &loaded.Text)
	mustDecodeFile(fmt.Sprintf("privacy/%s.json", language), &loaded.Privacy)
	return loaded
}

func mustDecodeFile(path string, target any) {
	content, err := textFiles.ReadFile(path)
	if err == nil {
		err = json.Unmarshal(content, target)
	}
	if err != nil {
		panic(fmt.Errorf("decode embedded file %s: %w", path, err))
	}
}
