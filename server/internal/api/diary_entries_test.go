package api_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rozkaam/server/internal/api/contract"
	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

// diaryFixture is a worker with one diary entry.
type diaryFixture struct {
	server    *apitest.Server
	worker    apitest.Worker
	entryID   uuid.UUID
	entryPath string
}

func newDiaryFixture(t *testing.T) diaryFixture {
	t.Helper()
	server := apitest.NewServer(t)
	entryID := uuid.New()
	diary := diaryFixture{server, server.NewWorker(), entryID, "/diary/" + entryID.String()}
	diary.worker.Put(diary.entryPath, newDiaryEntryInput(nil)).RequireStatus(http.StatusNoContent)
	return diary
}

func (d diaryFixture) listEntries() []contract.DiaryEntry {
	return apitest.Decode[contract.DiaryEntryList](d.worker.Get("/diary")).Items
}

func (d diaryFixture) getOnlyEntry() contract.DiaryEntry {
	entries := d.listEntries()
	require.Len(d.server.T, entries, 1)
	return entries[0]
}

func newDiaryEntryInput(overrides apitest.Object) apitest.Object {
	input := apitest.Object{"title": "Plastering", "employerName": "Test Contractor", "trade": "mason", "dailyWage": 800}
	maps.Copy(input, overrides)
	return input
}

func TestDiaryListsASavedEntry(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	entry := diary.getOnlyEntry()

	assert.WithinDuration(t, apitest.StartTime, entry.CreatedAt, 0)
	assert.Equal(t, contract.DiaryEntry{
		ID: diary.entryID, Title: "Plastering", EmployerName: "Test Contractor", Trade: "mason", DailyWage: 800,
		CreatedAt: entry.CreatedAt, Days: []contract.DiaryDay{}, Payments: []contract.DiaryPayment{},
	}, entry)
}

func TestDiaryParallelReplaysCreateOneEntry(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	path := "/diary/" + uuid.NewString()

	responses := apitest.SendParallel(10, func(int) apitest.Response {
		return diary.worker.Put(path, newDiaryEntryInput(nil))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, apitest.CountByStatus(responses))
	assert.Len(t, diary.listEntries(), 2)
}

func TestDiaryCorrectionChangesOnlyTheSubmittedFields(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.server.Exec("UPDATE diary_entries SET job_id = $1", diary.server.NewJob().ID)
	diary.worker.Put(diary.entryPath+"/days/2027-01-10", fullDayInput).RequireStatus(http.StatusNoContent)
	expected := diary.getOnlyEntry()
	expected.Title, expected.EmployerName, expected.Trade, expected.DailyWage = "", "", "helper", 650
	diary.server.Clock.Advance(time.Hour)

	diary.worker.Put(diary.entryPath, apitest.Object{"title": "", "employerName": "", "trade": "helper", "dailyWage": 650}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, diary.getOnlyEntry())
}

func TestDiaryCleansTextAndMasksAadhaarNumbers(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	diary.worker.Put(diary.entryPath, newDiaryEntryInput(apitest.Object{
		"title": "  Roof \n 9999 4105 7058", "employerName": "९९९९४१०५७०५८",
	})).RequireStatus(http.StatusNoContent)

	entry := diary.getOnlyEntry()
	assert.True(t, strings.HasPrefix(entry.Title, "Roof X"), entry.Title)
	assert.NotContains(t, model.NormalizeDigits(entry.Title+entry.EmployerName), "4105")
}

func TestDiaryRefusesATitleOverTheLengthLimit(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	diary.worker.Put(diary.entryPath, newDiaryEntryInput(apitest.Object{"title": strings.Repeat("क", 81)})).
		RequireFieldError("title")
}

func TestDiaryEntryDeletionRemovesItsDaysAndPayments(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.worker.Put(diary.entryPath+"/days/2027-01-10", fullDayInput).RequireStatus(http.StatusNoContent)
	diary.worker.Put(diary.newPaymentPath(), newPaymentInput(500, "2027-01-10")).RequireStatus(http.StatusNoContent)

	diary.worker.Delete(diary.entryPath).RequireStatus(http.StatusNoContent)

	assert.Empty(t, diary.listEntries())
	assert.Zero(t, diary.server.CountRows("diary_days")+diary.server.CountRows("diary_payments"))
}

func TestDiaryDeletionsSucceedWhenTheEntryIsAbsent(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.worker.Delete(diary.entryPath).RequireStatus(http.StatusNoContent)

	for _, path := range []string{diary.entryPath, diary.entryPath + "/days/2027-01-10", diary.newPaymentPath()} {
		diary.worker.Delete(path).RequireStatus(http.StatusNoContent)
	}
}

func TestDiaryOfAnotherWorkerIsNotFound(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	other := diary.server.NewWorker()
	expected := diary.getOnlyEntry()

	for path, body := range map[string]apitest.Object{
		diary.entryPath:                      newDiaryEntryInput(apitest.Object{"dailyWage": 100}),
		diary.entryPath + "/days/2027-01-10": fullDayInput,
		diary.newPaymentPath():               newPaymentInput(500, "2027-01-10"),
	} {
		other.Put(path, body).RequireError(model.ErrNotFound)
		other.Delete(path).RequireError(model.ErrNotFound)
	}

	assert.Empty(t, apitest.Decode[contract.DiaryEntryList](other.Get("/diary")).Items)
	assert.Equal(t, expected, diary.getOnlyEntry())
}

func TestDiaryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.server.Clock.Advance(time.Minute)
	newerID := uuid.New()
	diary.worker.Put("/diary/"+newerID.String(), newDiaryEntryInput(nil)).RequireStatus(http.StatusNoContent)

	first := apitest.Decode[contract.DiaryEntryList](diary.worker.Get("/diary?limit=1"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[contract.DiaryEntryList](diary.worker.Get("/diary?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, []uuid.UUID{newerID, diary.entryID}, []uuid.UUID{first.Items[0].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}

func TestDiaryEntryLimitHoldsUnderParallelWrites(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.server.Exec(`
		INSERT INTO diary_entries (id, worker_id, title, employer_name, trade, daily_wage, created_at)
		SELECT gen_random_uuid(), $1, '', '', 'mason', 800, now() FROM generate_series(1, $2::int)`,
		diary.worker.ID, model.MaxDiaryEntryCount-2)

	apitest.SendParallel(5, func(int) apitest.Response {
		return diary.worker.Put("/diary/"+uuid.NewString(), newDiaryEntryInput(nil))
	})

	assert.Equal(t, model.MaxDiaryEntryCount, diary.server.CountRows("diary_entries"))
	diary.worker.Put("/diary/"+uuid.NewString(), newDiaryEntryInput(nil)).RequireError(model.ErrLimitReached)
	diary.worker.Put(diary.entryPath, newDiaryEntryInput(nil)).RequireStatus(http.StatusNoContent)
}
