package api

import (
	"context"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
)

func (h *handler) GetProfile(
	ctx context.Context, _ contract.GetProfileRequestObject,
) (contract.GetProfileResponseObject, error) {
	profile, err := h.Store.GetProfile(ctx, getWorkerID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetProfile200JSONResponse(toProfile(profile)), nil
}

func (h *handler) SaveProfile(
	ctx context.Context, request contract.SaveProfileRequestObject,
) (contract.SaveProfileResponseObject, error) {
	body := request.Body
	input, err := model.ProfileInput{
		Name:            body.Name,
		Trade:           model.Trade(body.Trade),
		TradeOther:      body.TradeOther,
		ExperienceYears: body.ExperienceYears,
		ExpectedWage:    body.ExpectedWage,
		Home:            model.Position{Lat: body.Lat, Lng: body.Lng},
		Locality:        body.Locality,
		ReferralCode:    valueOr(body.ReferralCode, ""),
	}.Clean()
	if err != nil {
		return nil, err
	}
	saved, err := h.Store.SaveProfile(ctx, getWorkerID(ctx), input, h.ReferralRewardRupees)
	if err != nil {
		return nil, err
	}
	return contract.SaveProfile200JSONResponse(toSavedProfile(saved)), nil
}

func toProfile(profile model.Profile) contract.Profile {
	return contract.Profile{
		UserID:          profile.UserID,
		Phone:           profile.Phone,
		Name:            profile.Name,
		Trade:           contract.Trade(profile.Trade),
		TradeOther:      profile.TradeOther,
		ExperienceYears: profile.ExperienceYears,
		ExpectedWage:    profile.ExpectedWage,
		Lat:             profile.Lat,
		Lng:             profile.Lng,
		Locality:        profile.Locality,
		AadhaarVerified: profile.AadhaarVerified,
		AadhaarLast4:    profile.AadhaarLast4,
		VerifiedAt:      profile.VerifiedAt,
		InviteCode:      profile.InviteCode,
	}
}

// toSavedProfile repeats toProfile because the generator flattens allOf into a separate struct.
func toSavedProfile(saved model.SavedProfile) contract.SavedProfile {
	return contract.SavedProfile{
		UserID:          saved.UserID,
		Phone:           saved.Phone,
		Name:            saved.Name,
		Trade:           contract.Trade(saved.Trade),
		TradeOther:      saved.TradeOther,
		ExperienceYears: saved.ExperienceYears,
		ExpectedWage:    saved.ExpectedWage,
		Lat:             saved.Lat,
		Lng:             saved.Lng,
		Locality:        saved.Locality,
		AadhaarVerified: saved.AadhaarVerified,
		AadhaarLast4:    saved.AadhaarLast4,
		VerifiedAt:      saved.VerifiedAt,
		InviteCode:      saved.InviteCode,
		BonusGranted:    saved.BonusGranted,
		ReferralApplied: saved.ReferralApplied,
	}
}
