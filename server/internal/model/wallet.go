package model

import (
	"time"

	"github.com/google/uuid"
)

// JoiningBonusRupees is credited once per phone number, at its first profile save.
const JoiningBonusRupees = 500

// WalletTransactionType is the cause of a credit.
type WalletTransactionType string

// The values of WalletTransactionType.
const (
	WalletTransactionJoiningBonus WalletTransactionType = "joining_bonus"
	WalletTransactionReferral     WalletTransactionType = "referral"
)

// WalletTransaction is a credit in rupees.
type WalletTransaction struct {
	ID        uuid.UUID
	WorkerID  uuid.UUID
	Type      WalletTransactionType
	Amount    int
	CreatedAt time.Time
}

// WalletSummary holds a worker's totals and invite code.
type WalletSummary struct {
	Balance       int
	InviteCode    string
	ReferralCount int
}
