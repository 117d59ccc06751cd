{{define "title"}}{{.Text.inviteTitle}}{{end}}
{{define "description"}}{{.Text.inviteIntro}}{{end}}

{{define "content"}}
<p>{{.Text.inviteIntro}}</p>
{{with .Page.Code}}
<section class="highlight">
  <p>{{$.Text.inviteCode}}</p>
  <strong class="code" translate="no">{{.}}</strong>
  <p>{{$.Text.inviteCodeHint}}</p>
</section>
{{else}}
<p class="notice">{{.Text.inviteCodeInvalid}}</p>
{{end}}
<a class="button" href="{{.Page.PlayStoreURL}}">{{.Text.playStore}}</a>
{{with .Page.AppStoreURL}}<a class="button secondary" href="{{.}}">{{$.Text.appStore}}</a>{{end}}
{{with .Page.Code}}<a class="button secondary" href="rozkaam://invite/{{.}}">{{$.Text.openApp}}</a>{{end}}
{{end}}
