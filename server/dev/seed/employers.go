package seed

// EmployerPhone belongs to the employer app, so a sign-in with it returns other_app.
const EmployerPhone = "+919000000001"

type sampleEmployer struct {
	phone    string
	name     string
	verified bool
}

// India reserves no numbers for tests. Only the fake SMS gateway may ever receive these.
var employers = []sampleEmployer{
	{EmployerPhone, "Sample Builders", true},
	{"+919000000002", "नमूना कंस्ट्रक्शन", true},
	{"+919000000003", "Sample Home Repairs", false},
	{"+919000000004", "Sample Infra Projects", true},
	{"+919000000005", "नमूना इंटीरियर", true},
	{"+919000000006", "Sample Housing Society", false},
	{"+919000000007", "Sample Facility Services", true},
}
