import type {
  DayPortion,
  DiaryEntryInput,
  DiaryPaymentInput,
  Job,
  ReportInput,
} from '../../api/types';
import { maskAadhaarNumbers } from '../../utils/aadhaar';

// These types are stored on the device. See docs/offline.md before changing one.

export type InvitationReply = 'accepted' | 'declined';

export type DiaryCommand =
  | { type: 'saveDiaryEntry'; entryId: string; input: DiaryEntryInput }
  | { type: 'deleteDiaryEntry'; entryId: string }
  | { type: 'saveDiaryDay'; entryId: string; date: string; portion: DayPortion }
  | { type: 'deleteDiaryDay'; entryId: string; date: string }
  | { type: 'saveDiaryPayment'; entryId: string; paymentId: string; input: DiaryPaymentInput }
  | { type: 'deleteDiaryPayment'; entryId: string; paymentId: string };

/** A command carries what the UI needs to display it when the query cache is gone. */
export type Command =
  | { type: 'apply'; job: Job }
  | { type: 'withdraw'; job: Job }
  | { type: 'reply'; invitationId: string; status: InvitationReply; job: Job }
  | { type: 'report'; input: ReportInput; targetName: string }
  | DiaryCommand;

export type CommandType = Command['type'];

export const DIARY_COMMAND_TYPES: readonly DiaryCommand['type'][] = [
  'saveDiaryEntry',
  'deleteDiaryEntry',
  'saveDiaryDay',
  'deleteDiaryDay',
  'saveDiaryPayment',
  'deleteDiaryPayment',
];

export const COMMAND_TYPES: readonly CommandType[] = [
  'apply',
  'withdraw',
  'reply',
  'report',
  ...DIARY_COMMAND_TYPES,
];

/** Commands with the same subject are sent one at a time, in order. */
export function getSubject(command: Command): string {
  switch (command.type) {
    case 'apply':
    case 'withdraw':
    case 'reply':
      return `job/${command.job.id}`;
    case 'report':
      return `report/${command.input.targetId}`;
    default:
      return `diary/${command.entryId}`;
  }
}

/** Masks Aadhaar numbers in the text that the worker typed. */
export function maskCommand(command: Command): Command {
  switch (command.type) {
    case 'report': {
      const text = maskAadhaarNumbers(command.input.text ?? '');
      return { ...command, input: { ...command.input, text } };
    }
    case 'saveDiaryEntry': {
      const title = maskAadhaarNumbers(command.input.title);
      const employerName = maskAadhaarNumbers(command.input.employerName);
      return { ...command, input: { ...command.input, title, employerName } };
    }
    default:
      return command;
  }
}
