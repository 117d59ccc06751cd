{{define "title"}}{{.Privacy.Title}}{{end}}
{{define "description"}}{{.Privacy.Intro}}{{end}}

{{define "content"}}
<p>{{.Privacy.Intro}}</p>
{{range .Privacy.Sections}}{{template "section" .}}{{end}}
{{template "contact" .}}
{{end}}
