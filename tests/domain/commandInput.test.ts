import { MAX_COMMAND_BYTES, parseCommandInput } from '@/domain/console/commandInput';

test.each([
  ['  getprop \n', 'getprop'],
  ['adb shell pm list packages', 'pm list packages'],
  ['$ adb  shell  id', 'id'],
  ['$ id', 'id'],
  ['adb\u00a0shell\u00a0wm\u00a0size', 'wm size'],
  ['adb.exe -s R58M -d shell -T id', 'id'],
  ['adb shell "dumpsys battery | grep level"', 'dumpsys battery | grep level'],
  ['adb shell "echo \\"\\$HOME\\""', 'echo "$HOME"'],
  ["adb shell 'echo $HOME'", 'echo $HOME'],
  ['adb shell "echo" "a b"', '"echo" "a b"'],
  ['adb shell id\r\nadb shell pwd', 'id\npwd'],
  ['adb logcat -d', 'logcat -d'],
  ['echo "adb shell id"', 'echo "adb shell id"'],
  ['"/data/local/tmp/my tool"', '"/data/local/tmp/my tool"'],
])('reads %j as the command %j', (input, command) => {
  expect(parseCommandInput(input)).toEqual({ command });
});

test.each([
  [' \n', 'empty'],
  ['adb shell', 'empty'],
  ['echo a\0b', 'nulCharacter'],
  ['adb install a.apk', 'desktopCommand'],
  ['fastboot flashing unlock', 'desktopCommand'],
])('refuses %j as %s', (input, error) => {
  expect(parseCommandInput(input)).toEqual({ error });
});

test('counts the length limit in UTF-8 bytes', () => {
  const command = 'é'.repeat(MAX_COMMAND_BYTES / 2);

  expect(parseCommandInput(command)).toEqual({ command });
  expect(parseCommandInput(`${command}a`)).toEqual({ error: 'tooLong' });
});
