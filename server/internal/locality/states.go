package locality

// stateAliases lists every state and union territory by its display name, with the other names
// that the data sets and workers use for it.
var stateAliases = map[string][]string{
	"Andaman and Nicobar Islands": {"Andaman & Nicobar Islands", "अंडमान"},
	"Andhra Pradesh":              {"AP", "Andhra", "आंध्र प्रदेश"},
	"Arunachal Pradesh":           {"Arunachal", "अरुणाचल प्रदेश"},
	"Assam":                       {"असम"},
	"Bihar":                       {"बिहार"},
	"Chandigarh":                  {"चंडीगढ़"},
	"Chhattisgarh":                {"Chattisgarh", "CG", "छत्तीसगढ़"},
	"Dadra and Nagar Haveli and Daman and Diu": {
		"The Dadra and Nagar Haveli and Daman and Diu", "Dadra & Nagar Haveli", "Daman & Diu",
	},
	"Delhi":             {"New Delhi", "दिल्ली", "नई दिल्ली"},
	"Goa":               {"गोवा"},
	"Gujarat":           {"Gujrat", "गुजरात"},
	"Haryana":           {"हरियाणा"},
	"Himachal Pradesh":  {"HP", "Himachal", "हिमाचल", "हिमाचल प्रदेश"},
	"Jammu and Kashmir": {"Kashmir", "Jammu & Kashmir", "जम्मू और कश्मीर"},
	"Jharkhand":         {"झारखंड"},
	"Karnataka":         {"कर्नाटक"},
	"Kerala":            {"केरल"},
	"Ladakh":            {"लद्दाख"},
	"Lakshadweep":       {"लक्षद्वीप"},
	"Madhya Pradesh":    {"MP", "मध्य प्रदेश"},
	"Maharashtra":       {"महाराष्ट्र"},
	"Manipur":           {"मणिपुर"},
	"Meghalaya":         {"मेघालय"},
	"Mizoram":           {"मिज़ोरम"},
	"Nagaland":          {"नागालैंड"},
	"Odisha":            {"Orissa", "ओडिशा", "उड़ीसा"},
	"Puducherry":        {"Pondicherry", "पुडुचेरी"},
	"Punjab":            {"पंजाब"},
	"Rajasthan":         {"राजस्थान"},
	"Sikkim":            {"सिक्किम"},
	"Tamil Nadu":        {"TN", "तमिलनाडु"},
	"Telangana":         {"तेलंगाना"},
	"Tripura":           {"त्रिपुरा"},
	"Uttar Pradesh":     {"UP", "यूपी", "उत्तर प्रदेश"},
	"Uttarakhand":       {"उत्तराखंड"},
	"West Bengal":       {"WB", "Bengal", "बंगाल", "पश्चिम बंगाल"},
}

// statesBySpelling maps the spelling of a state's name or alias to its display name.
var statesBySpelling = indexStates()

func indexStates() map[string]string {
	states := map[string]string{}
	for state, aliases := range stateAliases {
		states[buildSpelling(state)] = state
		for _, alias := range aliases {
			states[buildSpelling(alias)] = state
		}
	}
	return states
}
