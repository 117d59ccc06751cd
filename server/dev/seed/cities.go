package seed

type locality struct {
	name     string
	lat, lng float64
}

type city struct {
	name string
	// wagePercent scales the wages of jobTemplates, which are Delhi's.
	wagePercent int
	jobCount    int
	localities  []locality
}

// Browser tests create their jobs in Madhya Pradesh, Rajasthan, Chhattisgarh and Odisha, so no
// city is in or near those states.
var cities = []city{
	{"Delhi", 100, 42, []locality{
		{"Laxmi Nagar", 28.6345, 77.2790}, {"Shakarpur", 28.6262, 77.2822}, {"Preet Vihar", 28.6414, 77.2951},
		{"Mayur Vihar", 28.6047, 77.2946}, {"Geeta Colony", 28.6536, 77.2745}, {"Patparganj", 28.6235, 77.3050},
		{"Anand Vihar", 28.6502, 77.3080}, {"Shahdara", 28.6733, 77.2890}, {"Daryaganj", 28.6448, 77.2405},
		{"Lajpat Nagar", 28.5677, 77.2433}, {"Karol Bagh", 28.6519, 77.1909},
	}},
	{"Delhi NCR", 95, 12, []locality{
		{"Noida Sector 62", 28.6208, 77.3739}, {"Ghaziabad", 28.6692, 77.4538}, {"Rohini", 28.7383, 77.0822},
		{"Faridabad", 28.4089, 77.3178}, {"Gurugram", 28.4595, 77.0266},
	}},
	{"Mumbai", 115, 18, []locality{
		{"Kurla", 19.0726, 72.8845}, {"Andheri", 19.1136, 72.8697}, {"Ghatkopar", 19.0860, 72.9081},
		{"Dadar", 19.0178, 72.8478}, {"Thane", 19.2183, 72.9781},
	}},
	{"Bengaluru", 105, 18, []locality{
		{"Shivajinagar", 12.9857, 77.6057}, {"Koramangala", 12.9352, 77.6245}, {"Rajajinagar", 12.9915, 77.5545},
		{"Hebbal", 13.0358, 77.5970}, {"Whitefield", 12.9698, 77.7500},
	}},
	{"Lucknow", 80, 12, []locality{
		{"Hazratganj", 26.8500, 80.9462}, {"Gomti Nagar", 26.8496, 81.0072}, {"Alambagh", 26.8140, 80.9020},
	}},
	{"Patna", 75, 12, []locality{
		{"Kankarbagh", 25.5941, 85.1576}, {"Boring Road", 25.6150, 85.1150}, {"Danapur", 25.6340, 85.0460},
	}},
	{"Kolkata", 85, 9, []locality{{"Sealdah", 22.5675, 88.3700}, {"Salt Lake", 22.5800, 88.4150}}},
	{"Chennai", 110, 9, []locality{{"Egmore", 13.0732, 80.2609}, {"T. Nagar", 13.0418, 80.2341}}},
	{"Hyderabad", 100, 9, []locality{{"Abids", 17.3930, 78.4760}, {"Ameerpet", 17.4375, 78.4482}}},
	{"Pune", 100, 9, []locality{{"Shivajinagar", 18.5308, 73.8475}, {"Hadapsar", 18.5089, 73.9260}}},
	{"Ahmedabad", 90, 9, []locality{{"Navrangpura", 23.0365, 72.5611}, {"Maninagar", 22.9962, 72.6020}}},
}
