package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

func newPaymentInput(amount int, date string) apitest.Object {
	return apitest.Object{"kind": "payment", "amount": amount, "date": date}
}

func (d diaryFixture) newPaymentPath() string {
	return d.entryPath + "/payments/" + uuid.NewString()
}

func (d diaryFixture) listPayments() []string {
	var payments []string
	for _, payment := range d.getOnlyEntry().Payments {
		payments = append(payments, fmt.Sprint(payment.Date, " ", payment.Kind, " ", payment.Amount))
	}
	return payments
}

func TestDiaryReplayedPaymentIsRecordedOnce(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	path := diary.newPaymentPath()

	responses := apitest.SendParallel(10, func(int) apitest.Response {
		return diary.worker.Put(path, newPaymentInput(500, "2027-01-10"))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, apitest.CountByStatus(responses))
	assert.Equal(t, []string{"2027-01-10 payment 500"}, diary.listPayments())
}

func TestDiaryPaymentCanBeCorrected(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	path := diary.newPaymentPath()
	diary.worker.Put(path, newPaymentInput(500, "2027-01-10")).RequireStatus(http.StatusNoContent)

	diary.worker.Put(path, apitest.Object{"kind": "advance", "amount": 50, "date": "2027-01-02"}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2027-01-02 advance 50"}, diary.listPayments())
}

func TestDiaryPaymentDeletionIsIdempotent(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	path := diary.newPaymentPath()
	diary.worker.Put(path, newPaymentInput(500, "2027-01-10")).RequireStatus(http.StatusNoContent)
	diary.worker.Put(diary.newPaymentPath(), newPaymentInput(300, "2027-01-10")).RequireStatus(http.StatusNoContent)

	for range 2 {
		diary.worker.Delete(path).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []string{"2027-01-10 payment 300"}, diary.listPayments())
}

func TestDiaryListsEachPaymentUnderItsEntry(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.worker.Put("/diary/"+uuid.NewString(), newDiaryEntryInput(nil)).RequireStatus(http.StatusNoContent)
	diary.worker.Put(diary.newPaymentPath(), newPaymentInput(500, "2027-01-10")).RequireStatus(http.StatusNoContent)

	entries := diary.listEntries()

	require.Len(t, entries, 2)
	for _, entry := range entries {
		assert.Equal(t, entry.ID == diary.entryID, len(entry.Payments) == 1)
	}
}

func TestDiaryRefusesAPaymentAfterTomorrow(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	diary.worker.Put(diary.newPaymentPath(), newPaymentInput(500, "2027-01-13")).RequireFieldError("date")

	assert.Empty(t, diary.listPayments())
}

func TestDiaryPaymentLimitRefusesANewPayment(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.server.Exec(`
		INSERT INTO diary_payments (entry_id, id, kind, amount, date)
		SELECT $1, gen_random_uuid(), 'payment', 100, '2027-01-01' FROM generate_series(1, $2::int)`,
		diary.entryID, model.MaxDiaryPaymentCount)

	diary.worker.Put(diary.newPaymentPath(), newPaymentInput(500, "2027-01-10")).RequireError(model.ErrLimitReached)

	assert.Len(t, diary.listPayments(), model.MaxDiaryPaymentCount)
}
