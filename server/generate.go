// Package server holds the code generation directives of the module.
package server

//go:generate go run -modfile=tools/oapi-codegen/go.mod github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go run -modfile=tools/sqlc/go.mod github.com/sqlc-dev/sqlc/cmd/sqlc generate
