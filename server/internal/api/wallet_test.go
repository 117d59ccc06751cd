package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/app"
)

func getStoredWallet(worker apitest.Worker) contract.Wallet {
	return apitest.Decode[contract.Wallet](worker.Get("/wallet"))
}

func saveWithReferralCode(worker apitest.Worker, code string) contract.SavedProfile {
	return apitest.Decode[contract.SavedProfile](sendProfile(worker, apitest.Object{"referralCode": code}))
}

func rewardReferralsWith50Rupees(options *app.Options) { options.Config.ReferralRewardRupees = 50 }

func TestFirstProfileSaveCreditsTheJoiningBonus(t *testing.T) {
	t.Parallel()
	worker := apitest.NewServer(t).NewWorker()

	wallet := getStoredWallet(worker)

	assert.Equal(t, 500, wallet.Balance)
	require.Len(t, wallet.Transactions, 1)
	assert.Equal(t, contract.WalletTransactionTypeJoiningBonus, wallet.Transactions[0].Type)
}

func TestParallelFirstSavesGrantOneBonusAndOneReferral(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	referrer, worker := s.NewWorker(), s.SignIn(s.NewPhone())
	input := apitest.Object{"referralCode": getStoredWallet(referrer).InviteCode}

	responses := apitest.SendParallel(20, func(int) apitest.Response { return sendProfile(worker, input) })

	assert.Equal(t, map[int]int{200: 20}, apitest.CountByStatus(responses))
	assert.Equal(t, 500, getStoredWallet(worker).Balance)
	assert.Equal(t, 1, getStoredWallet(referrer).ReferralCount)
}

func TestRetriedFirstSaveReportsTheBonusAndTheReferral(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	code, worker := getStoredWallet(s.NewWorker()).InviteCode, s.SignIn(s.NewPhone())
	saveWithReferralCode(worker, code)

	retried := saveWithReferralCode(worker, code)

	assert.True(t, retried.BonusGranted)
	assert.True(t, retried.ReferralApplied)
}

func TestWalletHasTheInviteLink(t *testing.T) {
	t.Parallel()
	wallet := getStoredWallet(apitest.NewServer(t).NewWorker())

	assert.Len(t, wallet.InviteCode, 8)
	assert.Equal(t, "https://rozkaam.example/invite/"+wallet.InviteCode, wallet.InviteURL)
}

func TestReferralLinksTheWorkersAndNotifiesTheReferrer(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	referrer, referred := s.NewWorker(), s.SignIn(s.NewPhone())

	saved := saveWithReferralCode(referred, strings.ToLower(getStoredWallet(referrer).InviteCode))

	assert.True(t, saved.ReferralApplied)
	assert.Equal(t, 1, s.CountRows("referrals WHERE referrer_id = $1 AND referred_id = $2", referrer.ID, referred.ID))
	assert.Equal(t, 1, s.CountRows("notifications WHERE user_id = $1 AND type = 'referral'", referrer.ID))
}

func TestReferralWritesNoTransactionWithoutAReward(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	referrer := s.NewWorker()

	s.NewWorker(apitest.Object{"referralCode": getStoredWallet(referrer).InviteCode})

	wallet := getStoredWallet(referrer)
	assert.Equal(t, 1, wallet.ReferralCount)
	assert.Len(t, wallet.Transactions, 1)
}

func TestBalanceIncludesReferralRewardsBeyondTheFirstPage(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t, rewardReferralsWith50Rupees)
	referrer := s.NewWorker()
	for range 2 {
		s.NewWorker(apitest.Object{"referralCode": getStoredWallet(referrer).InviteCode})
	}

	wallet := apitest.Decode[contract.Wallet](referrer.Get("/wallet?limit=1"))

	assert.Equal(t, 600, wallet.Balance)
	require.Len(t, wallet.Transactions, 1)
	assert.Equal(t, contract.WalletTransactionTypeReferral, wallet.Transactions[0].Type)
	assert.NotNil(t, wallet.NextCursor)
}

func TestUnusableReferralCodeDoesNotBlockTheSave(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	suspended := s.NewWorker()
	suspendedCode := getStoredWallet(suspended).InviteCode
	s.Exec("UPDATE users SET status = 'suspended' WHERE id = $1", suspended.ID)

	for _, code := range []string{"", "not a code", "ABCD2345", suspendedCode} {
		saved := saveWithReferralCode(s.SignIn(s.NewPhone()), code)
		assert.True(t, saved.BonusGranted, code)
		assert.False(t, saved.ReferralApplied, code)
	}
}

func TestReferralCodeIsIgnoredAfterTheFirstSave(t *testing.T) {
	t.Parallel()
	s := apitest.NewServer(t)
	referrer, worker := s.NewWorker(), s.NewWorker()

	saved := saveWithReferralCode(worker, getStoredWallet(referrer).InviteCode)

	assert.False(t, saved.ReferralApplied)
	assert.Zero(t, s.CountRows("referrals"))
}
