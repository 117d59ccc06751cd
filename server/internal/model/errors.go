// Package model holds the types, errors and pure rules that every other package shares.
package model

import "time"

// ErrorCode is the stable identifier of an error. The values are ErrorCode in openapi.yaml.
type ErrorCode string

// Error is an error that is safe to send to a client: no part of it holds a request value.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields maps a request field to the cause of its refusal.
	Fields map[string]string
	// RetryAfter is the time until a rate limit admits the request.
	RetryAfter time.Duration
}

// The errors of the API. Compare them with errors.Is, which matches by code.
var (
	ErrInvalidRequest      = newError("invalid_request", "the request is invalid")
	ErrInvalidCode         = newError("invalid_code", "the code is incorrect, used or expired")
	ErrSessionExpired      = newError("session_expired", "the session token is missing, invalid or expired")
	ErrInvalidAPIKey       = newError("invalid_api_key", "the API key is missing, unknown or revoked")
	ErrForbidden           = newError("forbidden", "the credentials do not permit this operation")
	ErrAccountSuspended    = newError("account_suspended", "the account is suspended")
	ErrNotFound            = newError("not_found", "the resource does not exist")
	ErrMethodNotAllowed    = newError("method_not_allowed", "the path does not support this method")
	ErrOtherApp            = newError("other_app", "the phone number belongs to another app")
	ErrProfileRequired     = newError("profile_required", "the operation requires a saved profile")
	ErrJobClosed           = newError("job_closed", "the job is not open")
	ErrApplicationFinal    = newError("application_final", "the application has a final status")
	ErrInvitationExpired   = newError("invitation_expired", "the invitation has expired")
	ErrInvitationAnswered  = newError("invitation_answered", "the invitation has the opposite reply")
	ErrInvalidTransition   = newError("invalid_transition", "the current status cannot change to this status")
	ErrWorkerUnavailable   = newError("worker_unavailable", "the worker cannot be invited")
	ErrSiteDetailsRequired = newError("site_details_required", "the job needs siteAddress, reportingTime and contactPhone")
	ErrIdempotencyConflict = newError("idempotency_conflict", "the Idempotency-Key was used with other content")
	ErrLimitReached        = newError("limit_reached", "the maximum number of records is reached")
	ErrAlreadyVerified     = newError("already_verified", "the worker is already verified")
	ErrAadhaarRejected     = newError("aadhaar_rejected", "the provider rejected the Aadhaar number")
	ErrAadhaarNoMobile     = newError("aadhaar_no_mobile", "the Aadhaar number has no linked mobile number")
	ErrAadhaarCodeExpired  = newError("aadhaar_code_expired", "the Aadhaar code has expired")
	ErrAadhaarNameMismatch = newError("aadhaar_name_mismatch", "the Aadhaar name differs from the profile name")
	ErrBodyTooLarge        = newError("body_too_large", "the request body exceeds 16 KiB")
	ErrRateLimited         = newError("rate_limited", "the rate limit is exceeded")
	ErrInternal            = newError("internal", "the server failed to process the request")
	ErrServiceUnavailable  = newError("service_unavailable", "the service is temporarily unavailable")
	ErrSMSUnavailable      = newError("sms_unavailable", "the SMS could not be sent")
	ErrAadhaarUnavailable  = newError("aadhaar_unavailable", "Aadhaar verification is unavailable")
)

func newError(code ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewFieldError returns ErrInvalidRequest for one field. cause must not contain the field's value.
func NewFieldError(field, cause string) *Error {
	return &Error{
		Code:    ErrInvalidRequest.Code,
		Message: field + ": " + cause,
		Fields:  map[string]string{field: cause},
	}
}

// NewRateLimitError returns ErrRateLimited with the time until the next request is admitted.
func NewRateLimitError(retryAfter time.Duration) *Error {
	return &Error{Code: ErrRateLimited.Code, Message: ErrRateLimited.Message, RetryAfter: retryAfter}
}

func (e *Error) Error() string { return e.Message }

// Is reports whether target is an *Error with the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
