import { prefixRows, type PackageRow } from './packageRows';

export const GOOGLE_ROWS: readonly PackageRow[] = prefixRows('com.google.android', [
  ['apps.nexuslauncher', 'Pixel Launcher', 'home'],
  ['GoogleCamera', 'Camera', 'camera'],
  ['apps.recorder', 'Recorder', 'microphone'],
  ['apps.safetyhub', 'Personal Safety', 'shield'],
  ['apps.tips', 'Pixel Tips', 'book'],
  ['apps.turbo', 'Device Health Services', 'health'],
  ['apps.wallpaper', 'Wallpaper and Style', 'palette'],
  ['apps.walletnfcrel', 'Wallet', 'wallet'],
  ['apps.scone', 'Adaptive Connectivity Services', 'wifi'],
  ['as', 'Android System Intelligence', 'assistant'],
  ['as.oss', 'Private Compute Services', 'lock'],
  ['aicore', 'AICore', 'assistant'],
  ['markup', 'Markup', 'palette'],
  ['pixel.setupwizard', 'Pixel Setup', 'settings'],
  ['apps.work.clouddpc', 'Device Policy', 'shield'],
]);

export const SAMSUNG_ROWS: readonly PackageRow[] = [
  ...prefixRows('com.sec', [
    ['android.app.launcher', 'One UI Home', 'home'],
    ['android.app.camera', 'Camera', 'camera'],
    ['android.gallery3d', 'Gallery', 'photo'],
    ['android.app.myfiles', 'My Files', 'folder'],
    ['android.app.samsungapps', 'Galaxy Store', 'cart'],
    ['imsservice', 'IMS Service', 'sim'],
  ]),
  ...prefixRows('com.samsung.android', [
    ['honeyboard', 'Samsung Keyboard', 'keyboard'],
    ['dialer', 'Samsung Phone', 'phone'],
    ['incallui', 'Call', 'phone'],
    ['kgclient', 'Knox Guard', 'shield'],
    ['timezone.data_R', 'Time Zone Data', 'clock'],
    ['bixby.agent', 'Bixby', 'assistant'],
    ['game.gamehome', 'Gaming Hub', 'game'],
    ['lool', 'Device Care', 'health'],
    ['themestore', 'Galaxy Themes', 'palette'],
  ]),
];

export const XIAOMI_ROWS: readonly PackageRow[] = [
  ['com.android.updater', 'Updater', 'update'],
  ['com.lbe.security.miui', 'Permissions', 'shield'],
  ...prefixRows('com.miui', [
    ['home', 'System Launcher', 'home'],
    ['packageinstaller', 'MIUI Package Installer', 'package'],
    ['securitycenter', 'Security', 'shield'],
    ['securityadd', 'System Service Plugin', 'shield'],
    ['guardprovider', 'Security Components', 'shield'],
    ['powerkeeper', 'Battery and Performance', 'health'],
    ['analytics', 'Analytics', 'android'],
    ['gallery', 'Gallery', 'photo'],
    ['player', 'Music', 'music'],
    ['cleaner', 'Cleaner', 'update'],
  ]),
  ...prefixRows('com.xiaomi', [
    ['finddevice', 'Find Device', 'map'],
    ['market', 'GetApps', 'cart'],
    ['account', 'Xiaomi Account', 'contacts'],
  ]),
];
