import type { TFunction } from 'i18next';

import { describeErrorKey } from '../../utils/errorText';
import type { Command, CommandType } from './commands';
import type { StoredItem } from './OutboxStore';

interface DropDescription {
  /** What did not happen. */
  title: string;
  /** The job or the person that the command was about. */
  subject?: string;
  cause: string;
}

export function filterDroppedItems(
  items: readonly StoredItem[],
  types: readonly CommandType[],
): StoredItem[] {
  return items.filter(({ command, dropCause }) => dropCause && types.includes(command.type));
}

function describeCommand(command: Command, t: TFunction): Omit<DropDescription, 'cause'> {
  switch (command.type) {
    case 'apply':
    case 'withdraw':
    case 'reply':
      return { title: t(`offline.dropped.${command.type}`), subject: command.job.title };
    case 'report':
      return { title: t('offline.dropped.report'), subject: command.targetName };
    default:
      return { title: t('offline.dropped.diary') };
  }
}

export function describeDrop({ command, dropCause }: StoredItem, t: TFunction): DropDescription {
  const cause = describeErrorKey(dropCause ?? 'unknown', t);
  return { ...describeCommand(command, t), cause };
}
