package model

import (
	"time"

	"github.com/google/uuid"
)

// WorkerProfile is a worker's trade, home location and verification state.
type WorkerProfile struct {
	UserID          uuid.UUID
	Name            string
	Trade           Trade
	TradeOther      *string
	ExperienceYears int
	ExpectedWage    int
	Lat             float64
	Lng             float64
	Locality        string
	AadhaarVerified bool
	AadhaarLast4    *string
	VerifiedAt      *time.Time
	InviteCode      string
	CreatedAt       time.Time
}

// Profile is a WorkerProfile with the phone number of its account.
type Profile struct {
	WorkerProfile
	Phone string
}

// ProfileInput holds the fields that a worker edits.
type ProfileInput struct {
	Name            string
	Trade           Trade
	TradeOther      *string
	ExperienceYears int
	ExpectedWage    int
	Home            Position
	Locality        string
	// ReferralCode is as the worker typed it, and can be empty or invalid.
	ReferralCode string
}

// Clean returns the input with its text cleaned, or an error that names a blank field. It drops
// TradeOther unless Trade is other.
func (p ProfileInput) Clean() (ProfileInput, error) {
	var err error
	if p.Name, err = CleanRequiredText("name", p.Name); err != nil {
		return ProfileInput{}, err
	}
	if p.Locality, err = CleanRequiredText("locality", p.Locality); err != nil {
		return ProfileInput{}, err
	}
	if p.Trade != TradeOther {
		p.TradeOther = nil
		return p, nil
	}
	if p.TradeOther == nil {
		return ProfileInput{}, NewFieldError("tradeOther", "is required when trade is other")
	}
	tradeOther, err := CleanRequiredText("tradeOther", *p.TradeOther)
	p.TradeOther = &tradeOther
	return p, err
}

// SavedProfile is the result of a profile save. BonusGranted and ReferralApplied describe the
// account and not one save, so a retry after a lost response has the same result.
type SavedProfile struct {
	Profile
	BonusGranted    bool
	ReferralApplied bool
}
