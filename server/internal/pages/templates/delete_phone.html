{{define "title"}}{{.Text.deleteTitle}}{{end}}
{{define "description"}}{{.Text.deleteIntro}}{{end}}

{{define "content"}}
<p>{{.Text.deleteIntro}}</p>
<form class="card" method="post" action="/delete-account?lang={{.Language}}">
  <label for="phone">{{.Text.phoneLabel}}</label>
  <input id="phone" name="phone" type="tel" autocomplete="tel-national" maxlength="40" value="{{.Page.Phone}}" required>
  {{template "error" .}}
  <button class="button">{{.Text.sendCode}}</button>
</form>
{{range .Privacy.Sections}}{{if eq .ID "deletion"}}{{template "section" .}}{{end}}{{end}}
{{end}}
