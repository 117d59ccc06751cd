package config

import (
	"errors"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strconv"
)

// check returns an error with message unless isValid.
func check(isValid bool, message string) error {
	if isValid {
		return nil
	}
	return errors.New(message)
}

func matchAll(values []string, matches func(string) bool) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !matches(value) })
}

func hasScheme(rawURL string, schemes ...string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Opaque == "" && slices.Contains(schemes, parsed.Scheme)
}

func isHTTPURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && parsed.Host != "" && hasScheme(rawURL, "http", "https")
}

func isOrigin(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && isHTTPURL(rawURL) && rawURL == parsed.Scheme+"://"+parsed.Host
}

const insecureURLCause = "must be an https URL, or an http URL on the loopback interface"

func isSecureURL(rawURL string) bool {
	return hasScheme(rawURL, "https") || isLoopbackURL(rawURL)
}

func isLoopbackURL(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && isHTTPURL(rawURL) &&
		(parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}

func isHostPort(address string) bool {
	_, port, splitErr := net.SplitHostPort(address)
	_, portErr := strconv.ParseUint(port, 10, 16)
	return splitErr == nil && portErr == nil
}

func isAddressOrPrefix(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}

func isMailAddress(text string) bool {
	parsed, err := mail.ParseAddress(text)
	return err == nil && parsed.Address == text
}
