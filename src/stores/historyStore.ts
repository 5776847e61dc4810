import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  commandRecordSchema,
  isUnfinished,
  type CommandRecord,
} from '@/domain/history/commandRecord';
import { createRecordPredicate, type HistoryFilter } from '@/domain/history/historyFilter';

import type { SettingsStore } from './settingsStore';
import type { ValidatedStorage } from './validatedStorage';

const RECORD_KEY_PREFIX = 'history/';
const RECORD_FORMAT = { version: 1, schema: commandRecordSchema };
const UNFINISHED_IDS_KEY = 'unfinishedCommands';
const UNFINISHED_IDS_FORMAT = { version: 1, schema: z.array(z.string()) };

interface HistoryState {
  recordCount: number;
  /** Rises with every change to a record. */
  revision: number;
}

export interface HistoryStore extends StoreApi<HistoryState> {
  appendRecord(fields: Omit<CommandRecord, 'id'>): CommandRecord;
  /** Does nothing when the record has been deleted. */
  updateRecord(record: CommandRecord): void;
  getRecord(id: string): CommandRecord | null;
  /** Newest first. */
  listRecords(filter: HistoryFilter, maxRecordCount: number): CommandRecord[];
  listUnfinishedRecords(): CommandRecord[];
  deleteRecord(id: string): void;
  deleteAllRecords(): void;
}

/**
 * Each record has its own storage key and is parsed on first use, so neither appending nor
 * launching reads the other records. An id is a rising sequence number.
 */
export function createHistoryStore(
  storage: ValidatedStorage,
  settingsStore: SettingsStore,
): HistoryStore {
  const sequenceNumbers = storage
    .listKeys(RECORD_KEY_PREFIX)
    .map((key) => Number(key.slice(RECORD_KEY_PREFIX.length)))
    .sort((first, second) => first - second);
  let lastSequenceNumber = sequenceNumbers.at(-1) ?? 0;
  /** Oldest first. */
  const recordIds = new Set(sequenceNumbers.map(String));
  const parsedRecords = new Map<string, CommandRecord>();
  const unfinishedIds = new Set(storage.readValue(UNFINISHED_IDS_KEY, UNFINISHED_IDS_FORMAT));
  const store = createStore<HistoryState>(() => ({ recordCount: recordIds.size, revision: 0 }));

  function publishChange(): void {
    store.setState(({ revision }) => ({ recordCount: recordIds.size, revision: revision + 1 }));
  }

  function setUnfinished(id: string, isRecordUnfinished: boolean): void {
    if (unfinishedIds.has(id) === isRecordUnfinished) return;
    if (isRecordUnfinished) unfinishedIds.add(id);
    else unfinishedIds.delete(id);
    storage.writeValue(UNFINISHED_IDS_KEY, UNFINISHED_IDS_FORMAT, [...unfinishedIds]);
  }

  function writeRecord(record: CommandRecord): void {
    storage.writeValue(RECORD_KEY_PREFIX + record.id, RECORD_FORMAT, record);
    setUnfinished(record.id, isUnfinished(record));
    recordIds.add(record.id);
    parsedRecords.set(record.id, record);
  }

  function removeRecord(id: string): void {
    storage.deleteValue(RECORD_KEY_PREFIX + id);
    setUnfinished(id, false);
    recordIds.delete(id);
    parsedRecords.delete(id);
  }

  function trimRecords(maxRecordCount: number): void {
    for (const id of recordIds) {
      if (recordIds.size <= maxRecordCount) break;
      removeRecord(id);
    }
    publishChange();
  }

  function getRecord(id: string): CommandRecord | null {
    const record =
      parsedRecords.get(id) ?? storage.readValue(RECORD_KEY_PREFIX + id, RECORD_FORMAT);
    if (record) parsedRecords.set(id, record);
    else if (recordIds.delete(id)) publishChange();
    return record;
  }

  settingsStore.subscribe(({ historyLimit }, previousSettings) => {
    if (historyLimit !== previousSettings.historyLimit) trimRecords(historyLimit);
  });

  return {
    ...store,
    getRecord,
    appendRecord(fields) {
      lastSequenceNumber += 1;
      const record = { ...fields, id: String(lastSequenceNumber) };
      // Unreadable settings fall back to the default limit, which must not delete the older records.
      const maxRecordCount = Math.max(settingsStore.getState().historyLimit, recordIds.size);
      writeRecord(record);
      trimRecords(maxRecordCount);
      return record;
    },
    updateRecord(record) {
      if (!recordIds.has(record.id)) return;
      writeRecord(record);
      publishChange();
    },
    listRecords(filter, maxRecordCount) {
      const matchesFilter = createRecordPredicate(filter);
      const records: CommandRecord[] = [];
      for (const id of [...recordIds].reverse()) {
        if (records.length === maxRecordCount) break;
        const record = getRecord(id);
        if (record && matchesFilter(record)) records.push(record);
      }
      return records;
    },
    listUnfinishedRecords() {
      return [...unfinishedIds].flatMap((id) => getRecord(id) ?? []).filter(isUnfinished);
    },
    deleteRecord(id) {
      removeRecord(id);
      publishChange();
    },
    deleteAllRecords() {
      trimRecords(0);
    },
  };
}
