import { z } from 'zod';

import type { FailureReason } from '@/domain/failures/failureReason';

import { indexAppsByPackage, type ManagedApp } from './managedApp';
import {
  isActionApplicable,
  isRemovalAction,
  packageActionSchema,
  packageStateSchema,
  type PackageAction,
} from './packageState';

const BULK_SYSTEM_APP_COUNT = 40;

const batchItemSchema = z.object({
  package: z.string(),
  label: z.string(),
  /** The state that Undo returns to. */
  previousState: packageStateSchema,
  isUndoable: z.boolean(),
  isCriticalAcknowledged: z.boolean(),
  status: z.enum(['pending', 'done', 'failed', 'cancelled']),
  failure: z
    .object({
      reason: z.custom<FailureReason>((value) => typeof value === 'string'),
      command: z.string().optional(),
      output: z.string().optional(),
    })
    .optional(),
});
export type BatchItem = z.infer<typeof batchItemSchema>;

export const batchSchema = z.object({
  /** Absent for this phone. */
  deviceSerial: z.string().optional(),
  action: z.enum([...packageActionSchema.options, 'undo']),
  status: z.enum(['running', 'paused', 'finished']),
  items: z.array(batchItemSchema),
});
export type Batch = z.infer<typeof batchSchema>;

/** The requested packages, grouped by what a batch does with them. */
export interface BatchPlan {
  ordinary: ManagedApp[];
  /** Included only when acknowledged one by one. */
  critical: ManagedApp[];
  blocked: ManagedApp[];
  /** The action does not apply to their state. */
  unchanged: ManagedApp[];
  absentNames: string[];
}

export function planBatch(
  action: PackageAction,
  packageNames: Iterable<string>,
  apps: ManagedApp[],
): BatchPlan {
  const requestedNames = new Set(packageNames);
  const appsByPackage = indexAppsByPackage(apps);
  const absentNames = [...requestedNames].filter((name) => !appsByPackage.has(name));
  const plan: BatchPlan = { ordinary: [], critical: [], blocked: [], unchanged: [], absentNames };
  for (const app of apps) {
    if (!requestedNames.has(app.package)) continue;
    if (!isActionApplicable(action, app.state)) plan.unchanged.push(app);
    else if (app.protection && isRemovalAction(action)) plan[app.protection.level].push(app);
    else plan.ordinary.push(app);
  }
  return plan;
}

/** True for a removal of so many system apps that it may include an unlisted critical one. */
export function isBulkSystemRemoval(action: PackageAction, apps: ManagedApp[]): boolean {
  return (
    isRemovalAction(action) && apps.filter((app) => app.isSystem).length >= BULK_SYSTEM_APP_COUNT
  );
}

export function listItemsByStatus({ items }: Batch, status: BatchItem['status']): BatchItem[] {
  return items.filter((item) => item.status === status);
}

/** Returns `batch` paused while it has pending items, and finished otherwise. */
export function stopBatch(batch: Batch): Batch {
  const hasRemainder = listItemsByStatus(batch, 'pending').length > 0;
  return { ...batch, status: hasRemainder ? 'paused' : 'finished' };
}

export function listUndoableItems(batch: Batch): BatchItem[] {
  return listItemsByStatus(batch, 'done').filter((item) => item.isUndoable);
}

/** The actions to offer for a selection, the primary one last. */
export function listSelectionActions(apps: ManagedApp[]): PackageAction[] {
  const hasEnabledApp = apps.some((app) => app.state === 'enabled');
  const actions: PackageAction[] = hasEnabledApp
    ? ['uninstall', 'disable']
    : ['uninstall', 'restore', 'enable'];
  return actions.filter((action) => apps.some((app) => isActionApplicable(action, app.state)));
}
