import { getOwnValue, ROOT_UID, type PackageRestriction } from '../phoneState';
import { createException, createPackageFailure, createSuccess } from './command';
import type { PackageVerb } from './packageVerb';

const UNINSTALL_FAILURES: Partial<Record<PackageRestriction, string>> = {
  protected: 'DELETE_FAILED_INTERNAL_ERROR',
  deviceAdmin: 'DELETE_FAILED_DEVICE_POLICY_MANAGER',
  userRestricted: 'DELETE_FAILED_USER_RESTRICTED',
};

const setEnabledState: PackageVerb['runVerb'] = (request, { state, uid }) => {
  const {
    verb,
    operands: [packageName = ''],
  } = request;
  const isEnabling = verb === 'enable';
  const app = getOwnValue(state.packages, packageName);
  if (!app?.installedForUser) {
    return createException(verb, `IllegalArgumentException: Unknown package: ${packageName}`);
  }
  if (!isEnabling && app.restriction === 'protected') {
    return createException(
      verb,
      `SecurityException: Cannot disable a protected package: ${packageName}`,
    );
  }
  if (uid !== ROOT_UID && app.restriction === 'disabledBySystem') {
    const message = `Shell cannot change component state for ${packageName}/null to ${isEnabling ? 1 : 3}`;
    return createException(verb, `SecurityException: ${message}`);
  }
  if (uid !== ROOT_UID && !isEnabling && app.isSystem && !state.behavior.canDisableSystemPackages) {
    return createException(verb, 'SecurityException: Cannot disable system packages.');
  }
  if (app.restriction === 'disabledBySystem') delete app.restriction;
  app.enabled = isEnabling;
  return createSuccess(
    `Package ${packageName} new state: ${isEnabling ? 'enabled' : 'disabled-user'}`,
  );
};

const uninstallPackage: PackageVerb['runVerb'] = (request, { state, uid }) => {
  const {
    options,
    operands: [packageName = ''],
  } = request;
  const app = getOwnValue(state.packages, packageName);
  if (!app?.installedForUser) return createPackageFailure(`not installed for ${state.userId}`);
  if (app.isSystem && !options.has('--user')) {
    return createPackageFailure('DELETE_FAILED_INTERNAL_ERROR');
  }
  if (app.isSystem && uid !== ROOT_UID && state.behavior.systemUninstallNeedsRoot) {
    return createPackageFailure('only root can delete system app for a particular user');
  }
  const failure = app.restriction && UNINSTALL_FAILURES[app.restriction];
  if (failure) return createPackageFailure(failure);
  if (app.restriction === 'falseUninstallSuccess') return createSuccess('Success');

  if (app.isSystem) {
    app.installedForUser = false;
    app.enabled = true;
  } else {
    delete state.packages[packageName];
  }
  return createSuccess('Success');
};

const installExisting: PackageVerb['runVerb'] = ({ operands: [packageName = ''] }, { state }) => {
  const app = getOwnValue(state.packages, packageName);
  if (!app) {
    const exception = 'android.content.pm.PackageManager$NameNotFoundException';
    return { exitCode: 1, stdout: `${exception}: Package ${packageName} doesn't exist\n` };
  }
  app.installedForUser = true;
  return createSuccess(`Package ${packageName} installed for user: ${state.userId}`);
};

const grantPermission: PackageVerb['runVerb'] = (request, { state, uid }) => {
  const {
    verb,
    operands: [packageName = '', permission],
  } = request;
  const app = getOwnValue(state.packages, packageName);
  if (!app) {
    return { ...createPackageFailure('package not found'), stderr: 'Error: package not found\n' };
  }
  if (permission === undefined) return { exitCode: 1, stderr: 'Error: no permission specified\n' };
  const policy = uid === ROOT_UID ? 'allowed' : state.behavior.permissionGrant;
  if (policy === 'blocked') {
    const message = `Neither user ${uid} nor current process has android.permission.GRANT_RUNTIME_PERMISSIONS.`;
    return createException(verb, `SecurityException: grantRuntimePermission: ${message}`);
  }
  if (policy === 'allowed') {
    app.grantedPermissions = [...new Set([...(app.grantedPermissions ?? []), permission])];
  }
  return createSuccess();
};

export const STATE_VERBS: Readonly<Record<string, PackageVerb>> = {
  'disable-user': { optionNames: ['--user'], defaultsToOwner: true, runVerb: setEnabledState },
  enable: { optionNames: ['--user'], defaultsToOwner: true, runVerb: setEnabledState },
  uninstall: { optionNames: ['--user', '-k'], runVerb: uninstallPackage },
  'install-existing': { optionNames: ['--user'], runVerb: installExisting },
  grant: { optionNames: ['--user'], defaultsToOwner: true, runVerb: grantPermission },
};
