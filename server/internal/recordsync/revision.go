package recordsync

import "time"

// maxClockSkew is how far ahead of the server an op's time may be before it is clamped.
const maxClockSkew = time.Minute

// advanceRevision applies last-writer-wins to the revision columns of a row. If the op wins, it updates them and
// returns true. A row that is not stored has the zero time, so any op wins against it.
func (op operation) advanceRevision(updatedAt *time.Time, lastOpID *string, deletedAt **time.Time) bool {
	opTime := op.resolveTime(*updatedAt)
	if opTime.Before(*updatedAt) || opTime.Equal(*updatedAt) && op.id <= *lastOpID {
		return false
	}
	*updatedAt, *lastOpID = opTime, op.id
	if !op.isDeleted {
		*deletedAt = nil
	} else if *deletedAt == nil {
		*deletedAt = &op.receivedAt
	}
	return true
}

// resolveTime returns the op's time, clamped if it is in the future. A clamped time still follows storedAt, so that a
// device with a fast clock does not lose an edit to its own previous one.
func (op operation) resolveTime(storedAt time.Time) time.Time {
	if op.updatedAt.After(op.receivedAt.Add(maxClockSkew)) {
		return getTimeAfter(storedAt, op.receivedAt)
	}
	return op.updatedAt
}

// getTimeAfter returns now in whole milliseconds, or the first millisecond after previous if that is later.
func getTimeAfter(previous, now time.Time) time.Time {
	return getLaterTime(previous.Add(time.Millisecond), now.Truncate(time.Millisecond))
}

func getLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
