version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - exhaustive
    - funlen
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nilnil
    - noctx
    - revive
    - sloglint
    - unconvert
    - unparam
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    funlen:
      lines: 60
    gosec:
      excludes:
        # Variable paths and subprocess arguments: the server builds both itself, from no user input.
        - G204
        - G304
  exclusions:
    presets:
      - std-error-handling
    rules:
      - path: _test\.go
        linters: [gosec, noctx]
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [rastrum/server]
