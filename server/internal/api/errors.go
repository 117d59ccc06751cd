package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/model"
	"rozkaam/server/internal/store"
)

var statusByErrorCode = map[contract.ErrorCode]int{
	contract.ErrorCodeInvalidRequest:      http.StatusBadRequest,
	contract.ErrorCodeInvalidCode:         http.StatusUnauthorized,
	contract.ErrorCodeSessionExpired:      http.StatusUnauthorized,
	contract.ErrorCodeInvalidAPIKey:       http.StatusUnauthorized,
	contract.ErrorCodeForbidden:           http.StatusForbidden,
	contract.ErrorCodeAccountSuspended:    http.StatusForbidden,
	contract.ErrorCodeNotFound:            http.StatusNotFound,
	contract.ErrorCodeMethodNotAllowed:    http.StatusMethodNotAllowed,
	contract.ErrorCodeOtherApp:            http.StatusConflict,
	contract.ErrorCodeProfileRequired:     http.StatusConflict,
	contract.ErrorCodeJobClosed:           http.StatusConflict,
	contract.ErrorCodeApplicationFinal:    http.StatusConflict,
	contract.ErrorCodeInvitationExpired:   http.StatusConflict,
	contract.ErrorCodeInvitationAnswered:  http.StatusConflict,
	contract.ErrorCodeInvalidTransition:   http.StatusConflict,
	contract.ErrorCodeWorkerUnavailable:   http.StatusConflict,
	contract.ErrorCodeSiteDetailsRequired: http.StatusConflict,
	contract.ErrorCodeIdempotencyConflict: http.StatusConflict,
	contract.ErrorCodeLimitReached:        http.StatusConflict,
	contract.ErrorCodeAlreadyVerified:     http.StatusConflict,
	contract.ErrorCodeBodyTooLarge:        http.StatusRequestEntityTooLarge,
	contract.ErrorCodeAadhaarRejected:     http.StatusUnprocessableEntity,
	contract.ErrorCodeAadhaarNoMobile:     http.StatusUnprocessableEntity,
	contract.ErrorCodeAadhaarCodeExpired:  http.StatusUnprocessableEntity,
	contract.ErrorCodeAadhaarNameMismatch: http.StatusUnprocessableEntity,
	contract.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	contract.ErrorCodeInternal:            http.StatusInternalServerError,
	contract.ErrorCodeServiceUnavailable:  http.StatusServiceUnavailable,
	contract.ErrorCodeSmsUnavailable:      http.StatusServiceUnavailable,
	contract.ErrorCodeAadhaarUnavailable:  http.StatusServiceUnavailable,
}

// writeError is the only place that turns an error into a response. The text of an error other
// than *model.Error reaches neither the client nor the log.
func writeError(c *gin.Context, err error) {
	var apiError *model.Error
	if !errors.As(err, &apiError) {
		c.Set(errorCauseKey, store.DescribeError(err))
		apiError = model.ErrInternal
		if store.IsTransient(err) {
			apiError = model.ErrServiceUnavailable
		}
	}
	c.Set(errorCodeKey, string(apiError.Code))

	body := contract.Error{Code: contract.ErrorCode(apiError.Code), Message: apiError.Message}
	if len(apiError.Fields) > 0 {
		body.Fields = &apiError.Fields
	}
	if apiError.RetryAfter > 0 {
		seconds := int(math.Ceil(apiError.RetryAfter.Seconds()))
		body.RetryAfterSeconds = &seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.AbortWithStatusJSON(statusByErrorCode[body.Code], body)
}
