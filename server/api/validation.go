// Package api holds the OpenAPI document, the code generated from it, and validation against its schemas.
package api

import (
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	strictjson "sigs.k8s.io/json"
)

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument returns the parsed OpenAPI document, which callers must not modify.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})

// Decode validates data against the schema that has the name of T, and decodes it.
// The error names the offending field but never its value, which may be a secret.
func Decode[T any](data []byte) (T, error) {
	var decoded T
	if err := validate(reflect.TypeFor[T]().Name(), data); err != nil {
		return decoded, err
	}
	// encoding/json matches keys case-insensitively, so an unvalidated "NAME" would overwrite the validated "name".
	duplicateErrors, err := strictjson.UnmarshalStrict(data, &decoded, strictjson.DisallowDuplicateFields)
	return decoded, errors.Join(append(duplicateErrors, err)...)
}

func validate(schemaName string, data []byte) error {
	document, err := LoadDocument()
	if err != nil {
		return err
	}
	var value any
	if !utf8.Valid(data) || json.Unmarshal(data, &value) != nil {
		return errors.New("body is not valid UTF-8 JSON")
	}
	if containsNullCharacter(value) {
		return errors.New("text contains U+0000")
	}
	err = document.Components.Schemas[schemaName].Value.VisitJSON(value)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("field /%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	return err
}

// containsNullCharacter reports whether a decoded JSON value holds the one character that PostgreSQL cannot store.
func containsNullCharacter(value any) bool {
	switch value := value.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case []any:
		for _, element := range value {
			if containsNullCharacter(element) {
				return true
			}
		}
	case map[string]any:
		for key, element := range value {
			if strings.ContainsRune(key, 0) || containsNullCharacter(element) {
				return true
			}
		}
	}
	return false
}
