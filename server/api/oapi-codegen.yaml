package: api
output: api/api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  nullable-type: true
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
