package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"rozkaam/server/internal/app"
	"rozkaam/server/internal/store"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations and load the built-in towns",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(command.Context(), func(database *store.Store) error {
				if err := app.Migrate(command.Context(), database); err != nil {
					return err
				}
				fmt.Fprintln(command.OutOrStdout(), "The database is up to date.")
				return nil
			})
		},
	}
}
