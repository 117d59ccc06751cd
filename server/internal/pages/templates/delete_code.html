{{define "title"}}{{.Text.codeTitle}}{{end}}
{{define "description"}}{{.Text.deleteIntro}}{{end}}

{{define "content"}}
<p>{{.Text.codeSentTo}} <strong>{{.Page.Phone}}</strong></p>
<form class="card" method="post" action="/delete-account?lang={{.Language}}">
  <input name="phone" type="hidden" value="{{.Page.Phone}}">
  <label for="code">{{.Text.codeLabel}}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required>
  {{template "error" .}}
  <label class="consent"><input name="consent" type="checkbox" required> {{.Text.deleteConsent}}</label>
  <button class="button danger">{{.Text.deleteButton}}</button>
</form>
<a class="button secondary" href="/delete-account?lang={{.Language}}">{{.Text.startAgain}}</a>
{{end}}
