import { apps, packageFailures } from './en/apps';
import { changes, repair, steps } from './en/changes';
import { common, tabs, units, validation } from './en/common';
import { history } from './en/history';
import { access, home } from './en/home';
import { install, installFailures } from './en/install';
import { otg, otgFailures } from './en/otg';
import { packageLists } from './en/packageLists';
import { settings } from './en/settings';
import { shellConsole } from './en/shellConsole';
import { systemFailures } from './en/systemFailures';
import { battery, boot, dns, keepChanges, speed } from './en/tuning';
import { wizard } from './en/wizard';

export const en = {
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
