{{define "title"}}{{.Text.deletedTitle}}{{end}}
{{define "description"}}{{.Text.deletedIntro}}{{end}}

{{define "content"}}
<p class="notice success" role="status">{{.Text.deletedIntro}}</p>
{{range .Privacy.Sections}}{{if eq .ID "deletion"}}{{template "section" .}}{{end}}{{end}}
{{end}}
