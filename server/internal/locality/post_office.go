package locality

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"rozkaam/server/internal/model"
)

var directoryColumns = []string{
	"officename", "pincode", "officetype", "delivery", "district", "statename", "latitude", "longitude",
}

var (
	pincodePattern = regexp.MustCompile(`^[1-9][0-9]{5}$`)
	// facilityPattern matches delivery and parcel centres, which are not named after a locality.
	facilityPattern = regexp.MustCompile(`(?i)\b(?:[NI]DC|nodal delivery|parcel cent(?:re|er))\b`)
)

// postOffice is one row of India Post's directory.
type postOffice struct {
	model.Locality
	isBranch    bool
	isDelivery  bool
	isFacility  bool
	hasPosition bool
	// isSwapped is set when the row had its latitude and longitude in each other's column.
	isSwapped   bool
	isEstimated bool
}

// parsePostOffice reads the values of directoryColumns. The directory writes NA for an unknown
// value. Coordinates that are malformed or outside India leave hasPosition unset.
func parsePostOffice(values []string) (postOffice, error) {
	officeName, pincode, officeType, delivery := values[0], values[1], values[2], values[3]
	district, stateName, latitude, longitude := values[4], values[5], values[6], values[7]

	if strings.ContainsAny(officeName+district, "\x00\ufffd") {
		return postOffice{}, fmt.Errorf("officename %q or district %q is not UTF-8 text", officeName, district)
	}
	office := postOffice{
		Locality: model.Locality{
			Name:    cleanOfficeName(officeName),
			Pincode: buildSpelling(pincode),
			State:   statesBySpelling[buildSpelling(stateName)],
		},
		isBranch:   buildSpelling(officeType) == "bo",
		isDelivery: buildSpelling(delivery) == "delivery",
		isFacility: facilityPattern.MatchString(officeName),
	}
	if !pincodePattern.MatchString(office.Pincode) {
		return postOffice{}, fmt.Errorf("pincode %q is not a 6-digit PIN code", pincode)
	}
	if office.State == "" && !isUnknown(stateName) {
		return postOffice{}, fmt.Errorf("statename %q is not a state or union territory", stateName)
	}
	if !isUnknown(district) {
		office.District = cleanDistrictName(district, office.State)
	}

	lat, lng := parseDegrees(latitude), parseDegrees(longitude)
	if isInIndia(lng, lat) {
		lat, lng, office.isSwapped = lng, lat, true
	}
	if isInIndia(lat, lng) {
		office.Lat, office.Lng, office.hasPosition = lat, lng, true
	}
	return office, nil
}

// parseDegrees reads decimal degrees such as "28.43° N". It returns 0 for any other text.
func parseDegrees(text string) float64 {
	degrees, err := strconv.ParseFloat(strings.TrimRight(text, "° NE"), 64)
	if err != nil {
		return 0
	}
	return degrees
}

func isInIndia(lat, lng float64) bool {
	return 6 <= lat && lat <= 38 && 68 <= lng && lng <= 98
}

func isUnknown(value string) bool {
	return value == "" || strings.EqualFold(value, "NA")
}
