package auth

import (
	"context"
	"net/netip"
	"time"

	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

// ResendInterval is the wait between two codes for one number, while the first is unused.
const ResendInterval = 30 * time.Second

const (
	day                  = 24 * time.Hour
	hourlySendsPerNumber = 5
	dailySendsPerNumber  = 10
	ipv6SubscriberBits   = 64
)

func (s *Service) consumeSendLimits(ctx context.Context, phone, clientIP string) (store.RateLimitReceipt, error) {
	if err := s.limitSemaphore.Acquire(ctx, 1); err != nil {
		return store.RateLimitReceipt{}, err
	}
	defer s.limitSemaphore.Release(1)
	return s.config.Store.ConsumeRateLimits(ctx, s.buildSendLimits(phone, clientIP)...)
}

func (s *Service) buildSendLimits(phone, clientIP string) []model.RateLimit {
	return []model.RateLimit{
		buildResendLimit(phone),
		{Name: "sms_number_hour", Subject: phone, Limit: hourlySendsPerNumber, Window: time.Hour},
		{Name: "sms_number_day", Subject: phone, Limit: dailySendsPerNumber, Window: day},
		{Name: "sms_address_hour", Subject: getAddressSubject(clientIP), Limit: s.config.HourlySMSLimitPerIP, Window: time.Hour},
		{Name: "sms_total_day", Limit: s.config.DailySMSLimit, Window: day},
	}
}

func buildResendLimit(phone string) model.RateLimit {
	return model.RateLimit{Name: "sms_resend", Subject: phone, Limit: 1, Window: ResendInterval}
}

// getAddressSubject counts an IPv6 client by its /64 prefix, all of which one subscriber controls.
func getAddressSubject(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
