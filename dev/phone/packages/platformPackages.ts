import { createComponentRows, prefixRows, type PackageRow } from './packageRows';

function createOverlayRows(prefix: string, spaceSeparatedNames: string): PackageRow[] {
  // An overlay declares no label, so Android shows its package name.
  return spaceSeparatedNames
    .split(/\s+/)
    .map((name) => [`${prefix}.${name}`, `${prefix}.${name}`, 'layers']);
}

/** Components of Android that every profile has. They carry the version of the platform. */
export const PLATFORM_ROWS: readonly PackageRow[] = [
  ['android', 'Android System', 'android'],
  ...prefixRows('com.android', [
    ['systemui', 'System UI', 'android'],
    ['settings', 'Settings', 'settings'],
    ['shell', 'Shell', 'code'],
    ['phone', 'Phone Services', 'phone'],
    ['server.telecom', 'Call Management', 'phone'],
    ['bluetooth', 'Bluetooth', 'bluetooth'],
    ['nfc', 'NFC Service', 'wifi'],
    ['stk', 'SIM Toolkit', 'sim'],
    ['calculator2', 'Calculator', 'calculator'],
    ['printspooler', 'Print Spooler', 'printer'],
    ['bips', 'Default Print Service', 'printer'],
    ['keychain', 'Key Chain', 'lock'],
    ['location.fused', 'Fused Location', 'map'],
    ['mms.service', 'MMS Service', 'chat'],
    ['se', 'Secure Element Service', 'lock'],
    ['egg', 'Android Easter Egg', 'game'],
    ['traceur', 'System Tracing', 'code'],
    ['dreams.basic', 'Basic Daydreams', 'palette'],
    ['wallpaper.livepicker', 'Live Wallpaper Picker', 'palette'],
    ['settings.intelligence', 'Settings Suggestions', 'search'],
    ['uwb.resources', 'UWB Resources', 'layers'],
    ['providers.settings', 'Settings Storage', 'settings'],
    ['providers.telephony', 'Phone and Messaging Storage', 'phone'],
    ['providers.contacts', 'Contacts Storage', 'contacts'],
    ['providers.calendar', 'Calendar Storage', 'calendar'],
    ['providers.media', 'Media Storage', 'folder'],
    ['providers.downloads', 'Download Manager', 'download'],
    ['providers.downloads.ui', 'Downloads', 'download'],
    ['providers.blockednumber', 'Blocked Numbers Storage', 'phone'],
    ['providers.userdictionary', 'User Dictionary', 'keyboard'],
    ['providers.partnerbookmarks', 'Partner Bookmarks', 'browser'],
    ['externalstorage', 'External Storage', 'folder'],
    ['mtp', 'MTP Host', 'folder'],
    ['soundpicker', 'Sounds', 'music'],
    ['emergency', 'Emergency Information', 'health'],
  ]),
  ...createComponentRows(
    'com.android',
    `Backup Confirm, Bluetooth MIDI Service, Bookmark Provider, Call Log Backup,
    Camera Extensions, Carrier Config, Carrier Default App, Cell Broadcast Receiver,
    Cert Installer, Companion Device Manager, Credential Manager, Device Diagnostics,
    Device Lock Controller, Dyn System, HTML Viewer, Hotword Enrollment,
    IMS Service Entitlement, Input Devices, Intent Resolver, Local Transport,
    Managed Provisioning, Music FX, ONS, PAC Processor, Proxy Handler, Shared Storage Backup,
    SIM App Dialog, Storage Manager, VPN Dialogs, Wallpaper Backup, Wallpaper Cropper,
    Device As Webcam, Avatar Picker, Key Guard Service, Statement Service`,
  ),
  ...prefixRows('com.google.android', [
    ['packageinstaller', 'Package Installer', 'package'],
    ['permissioncontroller', 'Permission Controller', 'shield'],
    ['ext.services', 'Android Services Library', 'android'],
    ['ext.shared', 'Android Shared Library', 'android'],
    ['networkstack', 'Network Stack', 'wifi'],
    ['networkstack.tethering', 'Tethering', 'wifi'],
    ['documentsui', 'Files', 'folder'],
    ['gsf', 'Google Services Framework', 'android'],
    ['providers.media.module', 'Media Provider', 'folder'],
    ['wifi.resources', 'Wi-Fi Resources', 'layers'],
    ['connectivity.resources', 'Connectivity Resources', 'layers'],
  ]),
  ...createComponentRows(
    'com.google.android',
    `Module Metadata, SDK Sandbox, Captive Portal Login, Cell Broadcast Service, Config Updater,
    Federated Compute, Feedback, One Time Initializer, Partner Setup, Photo Picker, RKPD App,
    Setup Wizard, Tag, EUICC, Sound Picker, Storage Manager, Odad, Carrier`,
  ),
  ...createOverlayRows(
    'com.android.internal.display.cutout.emulation',
    'corner double hole tall waterfall',
  ),
  ...createOverlayRows(
    'com.android.internal.systemui.navbar',
    'gestural threebutton transparent twobutton',
  ),
  ...createOverlayRows(
    'com.android.theme.icon',
    'pebble roundedrect square squircle taperedrect teardrop vessel',
  ),
  ...createOverlayRows('com.android.theme.color', 'black cinnamon green ocean orchid purple space'),
  ...['circular', 'filled', 'rounded'].flatMap((style) =>
    createOverlayRows(
      `com.android.theme.icon_pack.${style}`,
      'android launcher settings systemui themepicker',
    ),
  ),
  ...[
    'bluetooth',
    'nfc',
    'phone',
    'providers.settings',
    'providers.telephony',
    'server.telecom',
    'settings',
    'systemui',
  ].flatMap((name) =>
    createOverlayRows(
      `com.android.${name}`,
      'auto_generated_rro_product__ auto_generated_rro_vendor__',
    ),
  ),
];

/** Preinstalled apps that every profile has, updated since the factory image. */
export const UPDATED_PLATFORM_ROWS: readonly PackageRow[] = [
  ['com.android.vending', 'Google Play Store', 'cart'],
  ['com.android.chrome', 'Chrome', 'browser'],
  ...prefixRows('com.google.android', [
    ['gms', 'Google Play services', 'android'],
    ['webview', 'Android System WebView', 'browser'],
    ['inputmethod.latin', 'Gboard', 'keyboard'],
    ['dialer', 'Phone', 'phone'],
    ['contacts', 'Contacts', 'contacts'],
    ['apps.messaging', 'Messages', 'chat'],
    ['gm', 'Gmail', 'mail'],
    ['youtube', 'YouTube', 'video'],
    ['apps.youtube.music', 'YouTube Music', 'music'],
    ['apps.maps', 'Maps', 'map'],
    ['apps.photos', 'Photos', 'photo'],
    ['apps.docs', 'Drive', 'cloud'],
    ['calendar', 'Calendar', 'calendar'],
    ['deskclock', 'Clock', 'clock'],
    ['googlequicksearchbox', 'Google', 'search'],
    ['tts', 'Speech Services', 'microphone'],
    ['marvin.talkback', 'Accessibility Suite', 'contacts'],
    ['apps.wellbeing', 'Digital Wellbeing', 'health'],
    ['projection.gearhead', 'Android Auto', 'map'],
    ['apps.restore', 'Data Restore Tool', 'update'],
    ['apps.tachyon', 'Meet', 'video'],
    ['videos', 'Google TV', 'video'],
  ]),
];
