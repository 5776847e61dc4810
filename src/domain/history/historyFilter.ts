import { isUnfinished, type CommandRecord } from './commandRecord';

export interface HistoryFilter {
  text: string;
  target: CommandRecord['target'] | 'all';
  status: 'all' | 'ok' | 'failed' | 'timeout' | 'running';
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = { text: '', target: 'all', status: 'all' };

/** The text is matched, ignoring case, against the command, the serial and both streams. */
export function createRecordPredicate(filter: HistoryFilter): (record: CommandRecord) => boolean {
  const searchText = filter.text.trim().toLowerCase();
  const containsText = (field = ''): boolean => field.toLowerCase().includes(searchText);
  return (record) => {
    const status = isUnfinished(record) ? 'running' : record.status;
    return (
      (filter.target === 'all' || record.target === filter.target) &&
      (filter.status === 'all' || status === filter.status) &&
      [record.command, record.deviceSerial, record.stdout, record.stderr].some((field) =>
        containsText(field),
      )
    );
  };
}
