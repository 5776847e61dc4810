import { common, tabs, units, validation } from './en/common';
import { history } from './en/history';
import { access, home } from './en/home';
import { settings } from './en/settings';
import { systemFailures } from './en/systemFailures';
import { battery, boot, dns, keepChanges, speed } from './en/tuning';

export const en = {
  access,
  battery,
  boot,
  common,
  dns,
  failures: { ...systemFailures },
  history,
  home,
  keepChanges,
  settings,
  speed,
  tabs,
  units,
  validation,
};
