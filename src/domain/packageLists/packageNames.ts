const MAX_PACKAGE_NAME_LENGTH = 255;
const PACKAGE_NAME_PATTERN = /^[A-Za-z]\w*(?:\.[A-Za-z]\w*)*$/;
const REVERSE_DOMAIN_PATTERN = /^(?:com|org|net)\./;
const FILE_OR_HOST_PATTERN =
  /^www\.|\.(?:txt|csv|json|md|sh|bat|cmd|ps1|py|apk[sm]?|xapk|zip|exe|log|html|com|org|net|io)$/i;

/** Framework packages. Any other word without a dot may be a title. */
export const DOTLESS_PACKAGE_NAMES = ['android', 'androidhwext', 'oplus'];

/** For a position that can hold nothing else, such as a JSON field. */
export function isValidPackageName(text: string): boolean {
  return text.length <= MAX_PACKAGE_NAME_LENGTH && PACKAGE_NAME_PATTERN.test(text);
}

/** For free text, where a title, a file name and a hostname are also valid package names. */
export function isUnambiguousPackageName(text: string): boolean {
  if (!isValidPackageName(text)) return false;
  if (!text.includes('.')) return DOTLESS_PACKAGE_NAMES.includes(text);
  return REVERSE_DOMAIN_PATTERN.test(text) || !FILE_OR_HOST_PATTERN.test(text);
}

/** True for the `state` of a list entry that is disabled, suspended or uninstalled. */
export function isRemovedState(state: string): boolean {
  return /^(?:disabled|suspended|uninstalled|removed)/i.test(state.trim());
}
