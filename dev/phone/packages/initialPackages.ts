import type { PhoneProfile } from '../phoneProfiles';
import type { SimulatedPackage } from '../phoneState';
import { PREINSTALLED_ROWS, USER_ROWS } from './examplePackages';
import { createPackage } from './packageRows';
import { PLATFORM_ROWS, UPDATED_PLATFORM_ROWS } from './platformPackages';

const PACKAGE_OVERRIDES: Readonly<Record<string, Partial<SimulatedPackage>>> = {
  'com.example.feed': { isUpdatedSystemApp: true, versionName: '4.12.0', versionCode: 41_200 },
  'com.example.notes': { versionName: '3.2.0', versionCode: 30_200 },
  'com.example.games': { enabled: false },
  'com.example.kids': { enabled: false },
  'com.example.farm': { enabled: false },
  'com.example.demo': { enabled: false, restriction: 'disabledBySystem' },
  'com.example.stickers': { installedForUser: false },
  'com.example.carrier.tv': { installedForUser: false },
  'com.example.social.installer': { installedForUser: false },
  'com.example.carrier.lock': { restriction: 'protected' },
  'com.example.workprofile': { restriction: 'deviceAdmin' },
  'com.example.parental': { restriction: 'userRestricted' },
};

export function createInitialPackages(profile: PhoneProfile): Record<string, SimulatedPackage> {
  const platformVersion = { versionName: profile.androidVersion, versionCode: profile.apiLevel };
  const apps = [
    ...PLATFORM_ROWS.map((row) => createPackage(row, { isSystem: true, ...platformVersion })),
    ...UPDATED_PLATFORM_ROWS.map((row) =>
      createPackage(row, { isSystem: true, isUpdatedSystemApp: true }),
    ),
    ...[...profile.vendorPackages, ...PREINSTALLED_ROWS].map((row) =>
      createPackage(row, { isSystem: true }),
    ),
    ...USER_ROWS.map((row) => createPackage(row)),
  ];
  return Object.fromEntries(
    apps.map((app) => [
      app.package,
      { ...app, restriction: profile.restrictions[app.package], ...PACKAGE_OVERRIDES[app.package] },
    ]),
  );
}
