<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#0D1B3D">
  <meta property="og:title" content="{{template "title" .}}">
  <meta property="og:description" content="{{template "description" .}}">
  <title>{{template "title" .}} · {{.Text.appName}}</title>
  <link rel="icon" href="data:,">
  <style>{{.Stylesheet}}</style>
</head>
<body>
  <header>
    {{template "logo.svg"}}
    <strong>{{.Text.appName}}</strong>
    <a class="language" href="?lang={{.OtherLanguage}}" lang="{{.OtherLanguage}}">{{.Text.otherLanguage}}</a>
  </header>
  <main>
    <h1>{{template "title" .}}</h1>
    {{template "content" .}}
  </main>
  <footer>
    <a href="/privacy?lang={{.Language}}">{{.Text.privacyLink}}</a>
    <a href="/delete-account?lang={{.Language}}">{{.Text.deleteTitle}}</a>
  </footer>
</body>
</html>

{{- define "section"}}
<section class="card">
  <h2>{{.Heading}}</h2>
  <ul>{{range .Points}}<li>{{.}}</li>{{end}}</ul>
</section>
{{- end}}

{{- define "contact"}}
<section class="card">
  <h2>{{.Text.contactTitle}}</h2>
  <a class="button secondary" href="tel:{{.SupportPhone}}">{{.SupportPhone}}</a>
  <a class="button secondary" href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>
</section>
{{- end}}

{{- define "error"}}
{{with .Page.ErrorKey}}<p class="notice error" role="alert">{{index $.Text .}}</p>{{end}}
{{- end}}
