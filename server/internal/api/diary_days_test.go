package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rozkaam/server/internal/apitest"
	"rozkaam/server/internal/model"
)

var (
	fullDayInput = apitest.Object{"portion": "full"}
	halfDayInput = apitest.Object{"portion": "half"}
)

func (d diaryFixture) listDays() []string {
	var days []string
	for _, day := range d.getOnlyEntry().Days {
		days = append(days, day.Date.String()+" "+string(day.Portion))
	}
	return days
}

func TestDiaryListsDaysInDateOrder(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	diary.worker.Put(diary.entryPath+"/days/2027-01-10", fullDayInput).RequireStatus(http.StatusNoContent)
	diary.worker.Put(diary.entryPath+"/days/2026-12-31", halfDayInput).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-12-31 half", "2027-01-10 full"}, diary.listDays())
}

func TestDiaryDayKeepsTheLastPortion(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	for _, input := range []apitest.Object{fullDayInput, halfDayInput, halfDayInput} {
		diary.worker.Put(diary.entryPath+"/days/2027-01-10", input).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []string{"2027-01-10 half"}, diary.listDays())
}

func TestDiaryDayDeletionIsIdempotent(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.worker.Put(diary.entryPath+"/days/2027-01-09", fullDayInput).RequireStatus(http.StatusNoContent)
	diary.worker.Put(diary.entryPath+"/days/2027-01-10", fullDayInput).RequireStatus(http.StatusNoContent)

	for range 2 {
		diary.worker.Delete(diary.entryPath + "/days/2027-01-10").RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []string{"2027-01-09 full"}, diary.listDays())
}

func TestDiaryDayMustBeFrom2020ToTomorrowInIndia(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	// The UTC date is still 11 January.
	diary.server.Clock.Set(time.Date(2027, time.January, 12, 5, 0, 0, 0, model.IndiaTimeZone))

	for _, date := range []string{"2020-01-01", "2027-01-13"} {
		diary.worker.Put(diary.entryPath+"/days/"+date, fullDayInput).RequireStatus(http.StatusNoContent)
	}
	for _, date := range []string{"2019-12-31", "2027-01-14", "2026-02-30"} {
		diary.worker.Put(diary.entryPath+"/days/"+date, fullDayInput).RequireFieldError("date")
	}
}

func TestDiaryDayOfAnAbsentEntryIsNotFound(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)

	diary.worker.Put("/diary/"+uuid.NewString()+"/days/2027-01-10", fullDayInput).RequireError(model.ErrNotFound)
}

func TestDiaryDayLimitRefusesOnlyNewDays(t *testing.T) {
	t.Parallel()
	diary := newDiaryFixture(t)
	diary.server.Exec(`
		INSERT INTO diary_days (entry_id, date, portion)
		SELECT $1, date '2020-01-01' + number, 'full' FROM generate_series(1, $2::int) AS number`,
		diary.entryID, model.MaxDiaryDayCount)

	diary.worker.Put(diary.entryPath+"/days/2027-01-10", fullDayInput).RequireError(model.ErrLimitReached)
	diary.worker.Put(diary.entryPath+"/days/2020-01-02", halfDayInput).RequireStatus(http.StatusNoContent)

	assert.Len(t, diary.listDays(), model.MaxDiaryDayCount)
}
