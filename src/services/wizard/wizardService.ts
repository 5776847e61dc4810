import { getDeviceLabel } from '@/domain/otg/otgDevice';
import { describeFastbootAttach } from '@/domain/wizard/fastbootAttach';
import { findVendorByUsbId } from '@/domain/wizard/vendor';
import type { UserEvent, WizardEffect, WizardEvent } from '@/domain/wizard/wizardEvent';
import { reduceWizard } from '@/domain/wizard/wizardMachine';
import { createSession, hasResult, type WizardSession } from '@/domain/wizard/wizardSession';
import type { CoreServices } from '@/services/coreServices';
import type { DeviceLink } from '@/services/otg/deviceLink';
import type { OtgServices } from '@/services/otg/otgServices';
import type { WizardStore } from '@/stores/wizardStore';

import { updateAttemptRecord } from './attemptRecord';
import { performEffect } from './wizardEffects';

export interface WizardService {
  findSession(serial: string): WizardSession | undefined;
  /** Keeps the device's session, unless it has none or the user has closed it. */
  openWizard(serial: string): void;
  /** Replaces a session that has a result. Does nothing for a device that is not listed. */
  restartWizard(serial: string): void;
  /** Ignores an event that does not apply to the current step, such as a second tap. */
  dispatchEvent(serial: string, event: UserEvent): void;
}

export function createWizardService(
  { historyStore, ports }: CoreServices,
  otg: OtgServices,
  wizardStore: WizardStore,
): WizardService {
  const { otgDeviceService } = otg;
  const effectControllers = new Map<string, AbortController>();
  /** The connection that each session last knew of, by serial. */
  const knownLinks = new Map<string, DeviceLink | null>();

  function findSession(serial: string): WizardSession | undefined {
    return wizardStore.getState().sessions.find(({ deviceSerial }) => deviceSerial === serial);
  }

  function saveSession(session: WizardSession): void {
    wizardStore.setState(({ sessions }) => ({
      sessions: sessions.map((stored) => (stored.id === session.id ? session : stored)),
    }));
  }

  /** A serial stops being real when a second device reports it, and then matches neither. */
  function findLink({ deviceSerial, hasRealSerial }: WizardSession): DeviceLink | null {
    const isMatch = otgDeviceService.findDevice(deviceSerial)?.hasRealSerial === hasRealSerial;
    return isMatch ? otgDeviceService.findLink(deviceSerial) : null;
  }

  function replaceEffects(session: WizardSession, effects: WizardEffect[]): void {
    const serial = session.deviceSerial;
    const controller = new AbortController();
    const { signal } = controller;
    effectControllers.get(serial)?.abort();
    effectControllers.set(serial, controller);

    function emitEvent(event: WizardEvent): void {
      if (!signal.aborted) dispatchEvent(serial, event);
    }

    const context = { ...otg, historyStore, serial, signal, emitEvent };
    effects.forEach((effect) =>
      performEffect(effect, { ...context, mode: findLink(session)?.mode }),
    );
  }

  function dispatchEvent(serial: string, event: WizardEvent): void {
    const previousSession = findSession(serial);
    const transition = previousSession && reduceWizard(previousSession, event, Date.now());
    if (!transition) return;
    const { session, effects } = transition;
    saveSession(session);
    updateAttemptRecord(historyStore, session);
    if (effects.length > 0 || session.message !== previousSession.message) {
      replaceEffects(session, effects);
    }
  }

  function followDevice(session: WizardSession): void {
    const serial = session.deviceSerial;
    const link = findLink(session);
    if (link !== (knownLinks.get(serial) ?? null)) {
      knownLinks.set(serial, link);
      dispatchEvent(
        serial,
        link ? { type: 'connected', mode: link.mode } : { type: 'disconnected' },
      );
    }
    const { devices } = otgDeviceService.deviceStore.getState();
    const { sessions } = wizardStore.getState();
    dispatchEvent(serial, describeFastbootAttach(session, devices, sessions));
  }

  function startSession(serial: string): void {
    const device = otgDeviceService.findDevice(serial);
    if (!device) return;
    const session = createSession({
      id: ports.randomSource.generateUuid(),
      deviceSerial: serial,
      deviceLabel: getDeviceLabel(device),
      hasRealSerial: device.hasRealSerial,
      vendor: findVendorByUsbId(device.vendorId),
      startedAt: Date.now(),
    });
    const otherSessions = wizardStore
      .getState()
      .sessions.filter(({ deviceSerial, isDismissed }) => deviceSerial !== serial && !isDismissed);
    knownLinks.set(serial, findLink(session));
    wizardStore.setState({ sessions: [...otherSessions, session] });
  }

  for (const { deviceSerial } of wizardStore.getState().sessions) {
    dispatchEvent(deviceSerial, { type: 'appRestarted' });
  }
  otgDeviceService.deviceStore.subscribe(() =>
    wizardStore.getState().sessions.forEach(followDevice),
  );

  return {
    findSession,
    dispatchEvent,
    openWizard(serial) {
      const session = findSession(serial);
      if (!session || session.isDismissed || session.state === 'cancelled') startSession(serial);
    },
    restartWizard(serial) {
      const session = findSession(serial);
      if (session && hasResult(session)) startSession(serial);
    },
  };
}
