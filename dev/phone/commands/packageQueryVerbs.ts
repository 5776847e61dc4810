import { getOwnValue, type SimulatedPackage } from '../phoneState';
import { createSuccess } from './command';
import type { PackageVerb } from './packageVerb';

function getApkDirectory(app: SimulatedPackage): string {
  const isOnSystemPartition = app.isSystem && !app.isUpdatedSystemApp;
  return isOnSystemPartition ? `/system/app/${app.package}` : `/data/app/${app.package}-1`;
}

const listPackages: PackageVerb['runVerb'] = ({ options, operands: [filter = ''] }, { state }) => {
  const isListed = (app: SimulatedPackage): boolean =>
    app.package.includes(filter) &&
    (app.installedForUser || options.has('-u')) &&
    !options.has(app.enabled ? '-d' : '-e') &&
    !options.has(app.isSystem ? '-3' : '-s');
  const formatLine = (app: SimulatedPackage): string => {
    const path = options.has('-f') ? `${getApkDirectory(app)}/base.apk=` : '';
    const version = options.has('--show-versioncode') ? ` versionCode:${app.versionCode}` : '';
    return `package:${path}${app.package}${version}`;
  };
  return createSuccess(Object.values(state.packages).filter(isListed).map(formatLine));
};

const listPaths: PackageVerb['runVerb'] = ({ operands: [packageName = ''] }, { state }) => {
  const app = getOwnValue(state.packages, packageName);
  if (!app?.installedForUser) return { exitCode: 1 };
  const fileNames = ['base', ...(app.splits ?? []).map((split) => `split_${split}`)];
  return createSuccess(fileNames.map((name) => `package:${getApkDirectory(app)}/${name}.apk`));
};

/** Without a usable launcher, Android resolves HOME to the fallback activity of Settings. */
const resolveActivity: PackageVerb['runVerb'] = ({ options }, { state }) => {
  if (options.get('-c') !== 'android.intent.category.HOME')
    return createSuccess('No activity found');
  const launcher = state.packages[state.roles.launcher];
  const isUsable = launcher?.enabled && launcher.installedForUser;
  return createSuccess([
    `priority=${isUsable ? 0 : -1000} preferredOrder=0 match=0x108000 specificIndex=-1 isDefault=true`,
    isUsable ? `${launcher.package}/.LauncherActivity` : 'com.android.settings/.FallbackHome',
  ]);
};

export const QUERY_VERBS: Readonly<Record<string, PackageVerb>> = {
  'list packages': {
    optionNames: ['-u', '-d', '-e', '-s', '-3', '-f', '--user', '--show-versioncode'],
    runVerb: listPackages,
  },
  path: { optionNames: ['--user'], runVerb: listPaths },
  'resolve-activity': { optionNames: ['--brief', '--user', '-a', '-c'], runVerb: resolveActivity },
};
