import { existsSync } from 'node:fs';
import path from 'node:path';

import { runPackageBinary } from './buildTools';

interface LinkedModule {
  packageName: string;
  projects: { sourceDir: string; modules: { classifier: string }[] }[];
}

let linkedModules: LinkedModule[];

beforeAll(() => {
  const resolveArguments = ['resolve', '--platform', 'android', '--json'];
  linkedModules = JSON.parse(
    runPackageBinary('expo-modules-autolinking', resolveArguments),
  ).modules;
});

test.each([
  ['package-catalog', 'app.sysdeck.packagecatalog.PackageCatalogModule'],
  ['shell-channel', 'app.sysdeck.shellchannel.ShellChannelModule'],
  ['usb-host', 'app.sysdeck.usbhost.UsbHostModule'],
])('autolinking finds %s and its Kotlin class', (packageName, className) => {
  const project = linkedModules.find((linked) => linked.packageName === packageName)?.projects[0];
  const classPath = `src/main/java/${className.replaceAll('.', '/')}.kt`;

  expect(project?.modules.map(({ classifier }) => classifier)).toEqual([className]);
  expect(existsSync(path.join(project?.sourceDir ?? '', classPath))).toBe(true);
});
