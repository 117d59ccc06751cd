{{define "title"}}{{.Text.noAccountTitle}}{{end}}
{{define "description"}}{{.Text.noAccountIntro}}{{end}}

{{define "content"}}
<p>{{.Text.noAccountIntro}}</p>
{{template "contact" .}}
{{end}}
