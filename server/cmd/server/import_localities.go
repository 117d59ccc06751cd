package main

import (
	"errors"

	"github.com/spf13/cobra"

	"rozkaam/server/internal/locality"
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
			database, err := openDatabase(ctx)
			if err != nil {
				return err
			}
			defer database.Close()
			hasPending, err := database.HasPendingMigrations(ctx)
			if err != nil {
				return err
			}
			if hasPending {
				return errors.New("the database has pending migrations; run the migrate command first")
			}
			return locality.ImportDirectory(ctx, database, args[0], command.OutOrStdout())
		},
	}
}
