import type { DiaryEntry } from '../api/types';
import type { DiaryCommand } from '../offline/outbox/commands';

function sortByDate<Item extends { date: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns null for a deleted entry. */
function updateEntry(entry: DiaryEntry, command: DiaryCommand): DiaryEntry | null {
  const omitDay = (date: string) => entry.days.filter((day) => day.date !== date);
  const omitPayment = (id: string) => entry.payments.filter((payment) => payment.id !== id);

  switch (command.type) {
    case 'saveDiaryEntry':
      return { ...entry, ...command.input };
    case 'deleteDiaryEntry':
      return null;
    case 'saveDiaryDay': {
      const { date, portion } = command;
      return { ...entry, days: sortByDate([...omitDay(date), { date, portion }]) };
    }
    case 'deleteDiaryDay':
      return { ...entry, days: omitDay(command.date) };
    case 'saveDiaryPayment': {
      const payment = { id: command.paymentId, ...command.input };
      return { ...entry, payments: sortByDate([...omitPayment(payment.id), payment]) };
    }
    case 'deleteDiaryPayment':
      return { ...entry, payments: omitPayment(command.paymentId) };
  }
}

/** Returns `entries` as the server lists them after `command`. Applying it twice changes nothing. */
export function applyDiaryCommand(
  entries: DiaryEntry[],
  command: DiaryCommand,
  time: number,
): DiaryEntry[] {
  const id = command.entryId;
  if (command.type === 'saveDiaryEntry' && !entries.some((entry) => entry.id === id)) {
    const createdAt = new Date(time).toISOString();
    return [{ id, ...command.input, createdAt, days: [], payments: [] }, ...entries];
  }
  return entries.flatMap((entry) =>
    entry.id === id ? (updateEntry(entry, command) ?? []) : entry,
  );
}
