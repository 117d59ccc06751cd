package model

// schemeCatalog is in display order. docs/schemes.md describes how to review it.
var schemeCatalog = []Scheme{
	{
		ID: labourCardSchemeID, Name: "Labour card", HintRule: HintRuleConstructionTrade,
		Summary: "Help with tools, school fees and accidents for construction workers.",
		// The national scheme directory serves the states that labourCardURLs does not list.
		OfficialURL: "https://www.myscheme.gov.in/",
	},
	{
		ID: "e_shram", Name: "e-Shram card", HintRule: HintRuleEveryone,
		Summary:     "A free national ID for unorganised workers.",
		OfficialURL: "https://eshram.gov.in/", Helpline: "14434",
	},
	{
		ID: "ayushman", Name: "Ayushman card", HintRule: HintRuleEveryone,
		Summary:     "Hospital cover of ₹5 lakh a year for listed families.",
		OfficialURL: "https://beneficiary.nha.gov.in/", Helpline: "14555",
	},
	{
		ID: "pmsby", Name: "PM Suraksha Bima", HintRule: HintRuleEveryone,
		Summary:     "Accident insurance of up to ₹2 lakh for ₹20 a year.",
		OfficialURL: "https://www.myscheme.gov.in/schemes/pmsby", Helpline: "1800-180-1111",
	},
	{
		ID: "pmjjby", Name: "PM Jeevan Jyoti Bima", HintRule: HintRuleEveryone,
		Summary:     "Life insurance of ₹2 lakh for ₹436 a year.",
		OfficialURL: "https://www.myscheme.gov.in/schemes/pmjjby", Helpline: "1800-180-1111",
	},
	{
		ID: "pm_sym", Name: "PM Shram Yogi Maan-dhan", HintRule: HintRuleIncomeUpTo15000,
		Summary:     "A contributory pension of ₹3,000 a month from age 60.",
		OfficialURL: "https://www.myscheme.gov.in/schemes/pm-sym", Helpline: "1800-267-6888",
	},
	{
		ID: "apy", Name: "Atal Pension Yojana", HintRule: HintRuleEveryone,
		Summary:     "A contributory pension of ₹1,000 to ₹5,000 a month from age 60.",
		OfficialURL: "https://www.myscheme.gov.in/schemes/apy", Helpline: "1800-110-069",
	},
	{
		ID: "esic", Name: "ESIC", HintRule: HintRuleIncomeUpTo21000,
		Summary:     "Family medical care and sick pay, through an employer.",
		OfficialURL: "https://esic.gov.in/", Helpline: "1800-11-2526",
	},
	{
		ID: "provident_fund", Name: "Provident Fund", HintRule: HintRuleIncomeUpTo25000,
		Summary:     "Savings and a pension, through an employer.",
		OfficialURL: "https://www.epfo.gov.in/", Helpline: "14470",
	},
	{
		ID: "abha", Name: "ABHA health ID", HintRule: HintRuleEveryone,
		Summary:     "A free ID for health records. It is not insurance.",
		OfficialURL: "https://abha.abdm.gov.in/", Helpline: "1800-11-4477",
	},
	{
		ID: "aadhaar", Name: "Aadhaar", HintRule: HintRuleEveryone,
		Summary:     "The identity number that most other schemes ask for.",
		OfficialURL: "https://myaadhaar.uidai.gov.in/", Helpline: "1947",
	},
}

// labourCardURLs maps Locality.State to the site of its welfare board or labour department.
var labourCardURLs = map[string]string{
	"Andhra Pradesh": "https://labour.ap.gov.in/",
	"Bihar":          "https://bocwscheme.bihar.gov.in/",
	"Delhi":          "https://dbocwwb.delhi.gov.in/",
	"Gujarat":        "https://enirmanbocw.gujarat.gov.in/",
	"Karnataka":      "https://karbwwb.karnataka.gov.in/",
	"Madhya Pradesh": "https://labour.mp.gov.in/",
	"Maharashtra":    "https://mahakamgar.maharashtra.gov.in/",
	"Rajasthan":      "https://labour.rajasthan.gov.in/",
	"Tamil Nadu":     "https://tnuwwb.tn.gov.in/",
	"Uttar Pradesh":  "https://uplabour.gov.in/",
	"West Bengal":    "https://bmssy.wblabour.gov.in/",
}
