import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './persistedStore';
import type { ValidatedStorage } from './validatedStorage';

export const MAX_RECENT_COMMAND_COUNT = 30;

/** The distinct commands that were run in any console, newest first. */
export interface RecentCommandStore extends StoreApi<{ commands: string[] }> {
  addCommand(command: string): void;
  clearCommands(): void;
}

export function createRecentCommandStore(storage: ValidatedStorage): RecentCommandStore {
  const store = createPersistedStore<{ commands: string[] }>(storage, {
    key: 'recentCommands',
    version: 1,
    schema: z.object({ commands: z.array(z.string()) }),
    initialState: { commands: [] },
  });

  return {
    ...store,
    addCommand(command) {
      const otherCommands = store.getState().commands.filter((recent) => recent !== command);
      store.setState({ commands: [command, ...otherCommands].slice(0, MAX_RECENT_COMMAND_COUNT) });
    },
    clearCommands: () => store.setState({ commands: [] }),
  };
}
