import type { InstallControls } from '@/services/install/installRun';
import type { TargetDevice } from '@/services/targetDevice';

const DEFAULT_OPTIONS = { bypassesTargetSdkBlock: false, allowsTestOnly: false };

/** Picks `sample` and inspects it for `device`. */
export async function inspectSample({ services, files }, sample, device = services.thisPhone) {
  files.picker.presetAnswer(sample);
  return services.installService.inspectFile(device, await services.installService.pickFile());
}

/** Installs `sample` with the default options, and discards the picked copy as the screen does. */
export async function installSample(
  context,
  sample,
  options: InstallControls & { device?: TargetDevice } = {},
) {
  const { device = context.services.thisPhone, ...controls } = options;
  const { installService } = context.services;
  const plan = await inspectSample(context, sample, device);
  try {
    await installService.installApp(device, { plan, options: DEFAULT_OPTIONS }, controls);
  } finally {
    installService.discardFile(plan.file);
  }
}

/** Lists the temporary files of the app, and the uploads and open install sessions on `phone`. */
export function listLeftovers({ files, phone }) {
  return [
    ...files.temporaryFiles.keys(),
    ...Object.keys(phone.state.files),
    ...Object.keys(phone.state.installSessions),
  ];
}
