version: '2'
run:
  allow-serial-runners: true
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - unconvert
    - unparam
  settings:
    forbidigo:
      forbid: [{ pattern: '^rapid\.Check$', msg: propertytest.Check fixes the seed }]
    depguard:
      rules:
        gin:
          files: ['**/internal/**', '!**/internal/api/**']
          deny: [{ pkg: github.com/gin-gonic/gin, desc: only package api imports Gin }]
        gorm:
          files: ['!**/internal/store/**']
          deny: [{ pkg: gorm.io, desc: only package store imports GORM }]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [rozkaam/server]
