package model

// HintRule names the rule that decides whether a profile speaks against qualifying for a scheme.
// The profile holds no age, so age limits are never applied.
type HintRule string

// The values of HintRule. An income rule names a monthly ceiling in rupees.
const (
	HintRuleEveryone          HintRule = "everyone"
	HintRuleConstructionTrade HintRule = "construction_trade"
	HintRuleIncomeUpTo15000   HintRule = "income_up_to_15000"
	HintRuleIncomeUpTo21000   HintRule = "income_up_to_21000"
	HintRuleIncomeUpTo25000   HintRule = "income_up_to_25000"
)

const (
	workingDaysPerMonth = 26
	labourCardSchemeID  = "labour_card"
)

var monthlyIncomeCeilings = map[HintRule]int{
	HintRuleIncomeUpTo15000: 15000,
	HintRuleIncomeUpTo21000: 21000,
	HintRuleIncomeUpTo25000: 25000,
}

// Scheme is a government scheme, with an advisory hint for one worker.
type Scheme struct {
	ID          string
	Name        string
	Summary     string
	OfficialURL string
	// Helpline is empty when the scheme has no national helpline.
	Helpline   string
	HintRule   HintRule
	MayQualify bool
}

// ListSchemes returns every scheme, those that profile may qualify for first. state selects the
// labour card's site and may be empty.
func ListSchemes(profile WorkerProfile, state string) []Scheme {
	var likely, unlikely []Scheme
	for _, scheme := range schemeCatalog {
		if stateURL, ok := labourCardURLs[state]; ok && scheme.ID == labourCardSchemeID {
			scheme.OfficialURL = stateURL
		}
		scheme.MayQualify = scheme.HintRule.admits(profile)
		if scheme.MayQualify {
			likely = append(likely, scheme)
		} else {
			unlikely = append(unlikely, scheme)
		}
	}
	return append(likely, unlikely...)
}

func (r HintRule) admits(profile WorkerProfile) bool {
	if r == HintRuleConstructionTrade {
		return profile.Trade.IsConstruction()
	}
	ceiling, hasCeiling := monthlyIncomeCeilings[r]
	return !hasCeiling || profile.ExpectedWage*workingDaysPerMonth <= ceiling
}
