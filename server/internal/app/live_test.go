package app_test

import (
	"testing"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/live"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/systemtest"
)

func (f *fixture) connectLive() systemtest.LiveSocket {
	return systemtest.ConnectLive(f.T, f.serve(), f.worker.Token)
}

func TestSignOutClosesTheLiveConnection(t *testing.T) {
	f := newFixture(t)
	socket := f.connectLive()

	f.worker.Post("/auth/sign-out", nil).RequireStatus(204)

	socket.RequireClose(live.CloseSessionExpired)
}

func TestSignOutKeepsTheLiveConnectionOfAnotherDevice(t *testing.T) {
	f := newFixture(t)
	socket := f.connectLive()

	f.SignIn(f.worker.Phone).Post("/auth/sign-out", nil).RequireStatus(204)
	f.inviteWorker()

	socket.RequireUpdate(model.LiveInvitations)
}

func TestAccountDeletionClosesTheLiveConnection(t *testing.T) {
	f := newFixture(t)
	socket := f.connectLive()

	f.worker.Delete("/account").RequireStatus(204)

	socket.RequireClose(live.CloseSessionExpired)
}

func TestSuspensionSendsTheSessionResource(t *testing.T) {
	f := newFixture(t)
	socket := f.connectLive()

	f.NewModerator().Patch("/moderation/users/"+f.worker.ID.String(), apitest.Object{"status": "suspended"}).RequireStatus(200)

	socket.RequireUpdate(model.LiveSession)
}

func TestClientsRefetchAfterTheListenerReconnects(t *testing.T) {
	f := newFixture(t)
	socket := f.connectLive()

	f.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	socket.RequireUpdate(model.LiveWallet)
	f.inviteWorker()
	socket.RequireUpdate(model.LiveInvitations)
}
