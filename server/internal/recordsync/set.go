package recordsync

import (
	"maps"
	"slices"
)

type set[T comparable] map[T]struct{}

func (s set[T]) add(values ...T) {
	for _, value := range values {
		s[value] = struct{}{}
	}
}

func (s set[T]) has(value T) bool {
	_, ok := s[value]
	return ok
}

func (s set[T]) toSlice() []T {
	return slices.Collect(maps.Keys(s))
}
