package main

import (
	"errors"
	"fmt"
	"io"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

func newAPIKeysCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "api-keys",
		Short: "Create, list and revoke the keys of the partner and moderation APIs",
		// Without Args and RunE, cobra answers a mistyped subcommand with help and exit status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(newCreateAPIKeyCommand(), newListAPIKeysCommand(), newRevokeAPIKeyCommand())
	return command
}

func newCreateAPIKeyCommand() *cobra.Command {
	var name, role string
	command := &cobra.Command{
		Use:   "create --role ROLE --name NAME",
		Short: "Create a key and print its secret, which cannot be shown again",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			keyName, keyRole := model.CleanText(name), model.APIKeyRole(role)
			if keyRole != model.APIKeyRolePartner && keyRole != model.APIKeyRoleModerator {
				return fmt.Errorf("--role must be partner or moderator, not %q", role)
			}
			if keyName == "" {
				return errors.New("--name must name the holder of the key")
			}
			return runWithMigratedDatabase(command.Context(), func(database *store.Store) error {
				key, secret, err := database.CreateAPIKey(command.Context(), keyName, keyRole)
				if err != nil {
					return err
				}
				// Standard output holds only the secret, so that a script can capture it.
				command.PrintErrf("Created %s key %s. Store the secret now; it cannot be shown again.\n", key.Role, key.ID)
				_, err = fmt.Fprintln(command.OutOrStdout(), secret)
				return err
			})
		},
	}
	command.Flags().StringVar(&role, "role", "", "partner or moderator")
	command.Flags().StringVar(&name, "name", "", "the service or person that holds the key")
	return command
}

func newListAPIKeysCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List all keys, without their secrets",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithMigratedDatabase(command.Context(), func(database *store.Store) error {
				keys, err := database.ListAPIKeys(command.Context())
				if err != nil {
					return err
				}
				return printAPIKeys(command.OutOrStdout(), keys)
			})
		},
	}
}

func newRevokeAPIKeyCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "revoke ID",
		Short: "Revoke a key, with effect from its next request",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, args []string) error {
			keyID, err := uuid.Parse(args[0])
			if err != nil {
				return errors.New("ID must be a UUID from the output of api-keys list")
			}
			return runWithMigratedDatabase(command.Context(), func(database *store.Store) error {
				if err := database.RevokeAPIKey(command.Context(), keyID); err != nil {
					return fmt.Errorf("revoke key %s: %w", keyID, err)
				}
				command.PrintErrf("Revoked key %s.\n", keyID)
				return nil
			})
		},
	}
}

func printAPIKeys(output io.Writer, keys []model.APIKey) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tROLE\tCREATED\tREVOKED\tNAME")
	for _, key := range keys {
		revokedAt := "-"
		if key.RevokedAt != nil {
			revokedAt = key.RevokedAt.UTC().Format(time.RFC3339)
		}
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\n", key.ID, key.Role, key.CreatedAt.UTC().Format(time.RFC3339), revokedAt, key.Name)
	}
	return table.Flush()
}
