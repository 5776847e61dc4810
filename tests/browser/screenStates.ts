const TARGET_NAME = 'Pixel 7 Pro';
const SELECTED_APPS = ['Ad Services', 'Analytics Agent'];

async function openScreen({ openUrl, waitForText }, url, expectedText) {
  await openUrl(url);
  await waitForText(expectedText);
}

/** Searches for each app, because a small screen does not render its row otherwise. */
async function selectApps(app) {
  const { t } = app;
  await app.openUrl('/apps?scenario=shizuku');
  for (const name of SELECTED_APPS) {
    await app.typeText(t('apps.search'), name);
    await app.pressControl(t('apps.selectApp', { name }), 'checkbox');
  }
  await app.typeText(t('apps.search'), '');
}

async function openBatchConfirmation(app) {
  await selectApps(app);
  await app.pressControl(app.t('apps.batch.buttons.disable', { count: SELECTED_APPS.length }));
  await app.waitForText('pm disable-user');
}

async function disableApps(app) {
  await openBatchConfirmation(app);
  await app.pressControl(app.t('apps.actions.disable'));
  await app.waitForText(app.t('apps.batch.finished.disable', { count: SELECTED_APPS.length }));
}

/** Changes apps, animations and DNS, and ends on Home. */
async function makeChanges(app) {
  const { t } = app;
  await disableApps(app);
  await app.openUrl('/speed');
  await app.pressControl(t('speed.allOff'));
  await app.waitForText(t('speed.animationsChanged'));
  await app.openUrl('/dns');
  await app.pressControl('AdGuard', 'radio');
  await app.waitForText(t('dns.blockingAds'));
  await openScreen(app, '/', t('changes.count', { count: 6 }));
}

/** Anchored, because "Unauthorized" contains the word too. */
function getAuthorizedPattern({ t }) {
  return new RegExp(`^${t('otg.authStates.authorized')}$`);
}

async function openOtgConsole(app) {
  await openScreen(app, '/otg', getAuthorizedPattern(app));
  await app.pressControl(TARGET_NAME);
}

async function openOtgTool(app, toolName) {
  await openOtgConsole(app);
  await app.pressControl(app.t('otg.tools.title'));
  await app.pressControl(toolName);
}

async function openWizardChoice(app) {
  await openOtgTool(app, app.t('otg.tools.wizard'));
  await app.pressControl(app.t('wizard.continue'));
  await app.pressControl(app.t('wizard.reboot'));
  await app.waitForText(app.t('wizard.actions.unlock'));
}

/** Each function starts from a new browser context and ends with its state on the screen. */
export const SCREEN_STATES = {
  home: makeChanges,
  'home-locked': (app) => openScreen(app, '/?scenario=fresh', app.t('home.channels.none')),
  access: (app) => openScreen(app, '/access?scenario=shizuku', app.t('access.shizuku.granted')),
  'access-fresh': (app) =>
    openScreen(app, '/access?scenario=fresh', app.t('access.shizuku.notInstalled')),
  speed: (app) => openScreen(app, '/speed', app.t('speed.animations')),
  'speed-locked': (app) => openScreen(app, '/speed?scenario=fresh', app.t('speed.animations')),
  async 'speed-preset'(app) {
    await app.openUrl('/speed');
    await app.pressControl(app.t('speed.addPreset'));
    await app.pressControl(app.t('common.save'));
    await app.waitForText(app.t('validation.dimensionRange'));
  },
  async 'keep-changes'(app) {
    await app.openUrl('/speed');
    await app.typeText(app.t('speed.density'), '400');
    await app.pressControl(app.t('speed.applyChanges', { count: 1 }));
    await app.waitForText(app.t('keepChanges.title'));
  },
  async dns(app) {
    await app.openUrl('/dns');
    await app.pressControl(app.t('dns.addProvider'));
    await app.pressControl('Quad9');
    await app.pressControl(app.t('common.save'));
    await app.pressControl('AdGuard', 'radio');
    await app.waitForText(app.t('dns.blockingAds'));
  },
  async 'dns-provider'(app) {
    await app.openUrl('/dns');
    await app.pressControl(app.t('dns.addProvider'));
    await app.typeText(app.t('dns.modes.hostname'), '1.1.1.1');
    await app.pressControl(app.t('common.save'));
    await app.waitForText(app.t('validation.hostnameIsIpAddress'));
  },
  async battery(app) {
    await app.openUrl('/battery');
    await app.pressControl(app.t('battery.forceDoze'));
    await app.waitForText(app.t('battery.forcedNotice'));
  },
  async 'battery-failure'(app) {
    await app.openUrl('/battery?scenario=shizuku&profile=xiaomi');
    await app.pressControl(app.t('battery.forceDoze'));
    await app.waitForText(app.t('battery.forceFailed'));
  },
  'boot-locked': (app) => openScreen(app, '/boot?scenario=fresh', app.t('boot.locked')),
  async 'boot-confirmation'(app) {
    await app.openUrl('/boot');
    await app.pressControl(app.t('boot.modes.recovery'));
    await app.waitForText('reboot recovery');
  },
  apps: selectApps,
  'apps-locked': (app) => openScreen(app, '/apps?scenario=fresh', app.t('apps.locked')),
  'batch-confirmation': openBatchConfirmation,
  'batch-result': disableApps,
  'app-detail': (app) =>
    openScreen(app, '/apps/com.android.settings', app.t('apps.detail.installType')),
  async 'debloat-history'(app) {
    await disableApps(app);
    await openScreen(app, '/debloat-history', SELECTED_APPS[0]);
  },
  async 'install-confirmation'(app) {
    await app.openUrl('/apps');
    await app.pressControl(app.t('install.button'));
    await app.page.getByText('trail-maps-2.4.1.apk').click();
    await app.waitForText(app.t('install.bypass'));
  },
  async changes(app) {
    await makeChanges(app);
    await openScreen(app, '/changes', app.t('changes.undoAll'));
  },
  'changes-empty': (app) => openScreen(app, '/changes', app.t('changes.emptyHint')),
  async 'undo-result'(app) {
    await SCREEN_STATES.changes(app);
    await app.pressControl(app.t('changes.undoAll'));
    await app.waitForText(app.t('changes.undoAllMessage'));
    await app.pressControl(app.t('changes.undoAll'));
    await app.waitForText(app.t('changes.undone', { count: 6 }));
  },
  async history(app) {
    await makeChanges(app);
    await openScreen(app, '/history', 'private_dns_mode');
  },
  'history-empty': (app) => openScreen(app, '/history?scenario=fresh', app.t('history.empty')),
  async 'history-entry'(app) {
    await disableApps(app);
    await openScreen(app, '/history/1', app.t('history.exitCode'));
  },
  settings: (app) => openScreen(app, '/settings', app.t('settings.appearance')),
  async console(app) {
    await app.openUrl('/console');
    await app.typeText(app.t('shellConsole.input'), 'id; touch /system/test');
    await app.pressControl(app.t('shellConsole.run'));
    await app.waitForText(app.t('common.exitCode', { code: 1 }));
  },
  otg: (app) => openScreen(app, '/otg', getAuthorizedPattern(app)),
  'otg-empty': (app) => openScreen(app, '/otg?scenario=shizuku', app.t('otg.empty.message')),
  async 'otg-console'(app) {
    await openOtgConsole(app);
    await app.pressControl(app.t('shellConsole.quick.model'));
    await app.waitForText(app.t('common.exitCode', { code: 0 }));
    await app.pressControl(app.t('shellConsole.quick.battery'));
    await app.waitForText('temperature');
  },
  async 'otg-variables'(app) {
    await openOtgConsole(app);
    await app.pressControl(app.t('shellConsole.views.variables'), 'radio');
    await app.typeText(app.t('shellConsole.variables.search'), 'ro.product');
    await app.waitForText('ro.product.');
  },
  async 'otg-apps'(app) {
    await openOtgTool(app, app.t('otg.tools.apps'));
    await app.waitForText('com.android');
  },
  async repair(app) {
    await openOtgTool(app, app.t('otg.tools.repair'));
    await app.waitForText(app.t('repair.groups.apps'));
  },
  async 'wizard-warning'(app) {
    await openOtgTool(app, app.t('otg.tools.wizard'));
    await app.waitForText(app.t('wizard.preparation.title'));
  },
  async wizard(app) {
    await openWizardChoice(app);
    await app.pressControl(app.t('wizard.actions.unlock'));
    await app.pressControl(app.t('wizard.send.unlock'));
    await app.waitForText('flashing unlock');
  },
  async 'fastboot-panel'(app) {
    await openWizardChoice(app);
    await app.openUrl('/otg');
    await app.waitForText(getAuthorizedPattern(app));
    await app.pressControl(TARGET_NAME);
    await app.waitForText(app.t('otg.fastboot.lockStates.locked'));
  },
};
