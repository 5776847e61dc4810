import type { en } from './en';
import { apps, packageFailures } from './es/apps';
import { changes, repair, steps } from './es/changes';
import { common, tabs, units, validation } from './es/common';
import { history } from './es/history';
import { access, home } from './es/home';
import { install, installFailures } from './es/install';
import { otg, otgFailures } from './es/otg';
import { packageLists } from './es/packageLists';
import { settings } from './es/settings';
import { shellConsole } from './es/shellConsole';
import { systemFailures } from './es/systemFailures';
import { battery, boot, dns, keepChanges, speed } from './es/tuning';
import { wizard } from './es/wizard';

export const es: typeof en = {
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
