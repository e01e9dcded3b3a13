package recordsync

import "github.com/oapi-codegen/nullable"

// The wire types tell null from omitted with nullable.Nullable; rows use pointers and nil slices.

func toNullable[T any](pointer *T) nullable.Nullable[T] {
	if pointer == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*pointer)
}

func toPointer[T any](field nullable.Nullable[T]) *T {
	if !field.IsSpecified() || field.IsNull() {
		return nil
	}
	return new(field.MustGet())
}

func toOptionalSlice[T any](values []T) *[]T {
	if values == nil {
		return nil
	}
	return &values
}

func valueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

func pointerOr[T any](pointer, fallback *T) *T {
	if pointer == nil {
		return fallback
	}
	return pointer
}

func equalPointers[T comparable](a, b *T) bool {
	if a == nil || b == nil {
		return a == b
	}
	return *a == *b
}
