import { apps, packageFailures } from './de/apps';
import { changes, repair, steps } from './de/changes';
import { common, tabs, units, validation } from './de/common';
import { history } from './de/history';
import { access, home } from './de/home';
import { install, installFailures } from './de/install';
import { otg, otgFailures } from './de/otg';
import { packageLists } from './de/packageLists';
import { settings } from './de/settings';
import { shellConsole } from './de/shellConsole';
import { systemFailures } from './de/systemFailures';
import { battery, boot, dns, keepChanges, speed } from './de/tuning';
import { wizard } from './de/wizard';
import type { en } from './en';

export const de: typeof en = {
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
