package main

import (
	"github.com/spf13/cobra"

	"rozkaam/server/internal/locality"
	"rozkaam/server/internal/store"
)

func newImportLocalitiesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-localities FILE",
		Short: "Import India Post's All India Pincode Directory (.csv or .csv.gz)",
		Long: "Import India Post's All India Pincode Directory (.csv or .csv.gz), replacing any earlier import.\n" +
			"It needs only DATABASE_URL, and can run while the server is serving. See docs/localities.md.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			ctx := command.Context()
			return runWithMigratedDatabase(ctx, func(database *store.Store) error {
				return locality.ImportDirectory(ctx, database, args[0], command.OutOrStdout())
			})
		},
	}
}
