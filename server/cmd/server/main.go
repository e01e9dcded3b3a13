// Command server migrates the database, serves the Rastrum API and runs its background jobs.
package main

import (
	"os"

	"rastrum/server/internal/app"
)

func main() {
	os.Exit(app.Main())
}
