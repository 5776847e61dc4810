import type { en } from './en';
import { apps, packageFailures } from './fr/apps';
import { changes, repair, steps } from './fr/changes';
import { common, tabs, units, validation } from './fr/common';
import { history } from './fr/history';
import { access, home } from './fr/home';
import { install, installFailures } from './fr/install';
import { otg, otgFailures } from './fr/otg';
import { packageLists } from './fr/packageLists';
import { settings } from './fr/settings';
import { shellConsole } from './fr/shellConsole';
import { systemFailures } from './fr/systemFailures';
import { battery, boot, dns, keepChanges, speed } from './fr/tuning';
import { wizard } from './fr/wizard';

export const fr: typeof en = {
  access,
  apps,
  battery,
  boot,
  changes,
  common,
  dns,
  failures: { ...systemFailures, ...packageFailures, ...installFailures, ...otgFailures },
  history,
  home,
  install,
  keepChanges,
  otg,
  packageLists,
  repair,
  settings,
  shellConsole,
  speed,
  steps,
  tabs,
  units,
  validation,
  wizard,
};
