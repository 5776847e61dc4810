import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { SAMPLE_APKS } from '../../dev/samples/sampleApks';
import { SAMPLE_ARCHIVES } from '../../dev/samples/sampleArchives';
import { listLeftovers } from '../support/installSupport';
import { connectTarget, createOtgContext } from '../support/otgContext';
import { advanceTime, pressBackButton, pressControl, renderApp } from '../support/renderApp';
import { createTestContext, listHistory } from '../support/testContext';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const BYPASS_FLAG = '--bypass-low-target-sdk-block';

async function pickSample(sample, context = createTestContext()) {
  context.files.picker.presetAnswer(sample);
  await renderApp('/apps', context);
  await pressControl('Install APK');
  await advanceTime();
  return context;
}

async function confirmSample(sample, context = createTestContext()) {
  await pickSample(sample, context);
  await pressControl('Install');
  await advanceTime();
  return context;
}

function findInstallRecord(services) {
  return listHistory(services).find(({ command }) => command.startsWith('pm install'));
}

describe('Install APK', () => {
  test('acceptance check 8: an install with bypass on has the flag and is logged', async () => {
    const { services } = await pickSample(SAMPLE_APKS.oldTarget);

    await pressControl(/^Bypass target SDK block/, 'switch');
    await pressControl('Install');

    expect(await screen.findByText('Retro Arcade installed')).toBeOnTheScreen();
    expect(findInstallRecord(services)).toMatchObject({
      command: expect.stringContaining(BYPASS_FLAG),
      status: 'ok',
      stdout: expect.stringContaining('Success'),
    });
  });

  test('runs the command that the confirmation shows', async () => {
    const { services } = await pickSample(SAMPLE_APKS.ordinary);
    const shownCommand = screen.getByText(/^pm install/).props.children;

    await pressControl('Install');

    expect(findInstallRecord(services).command).toBe(shownCommand);
  });

  test('shows the file, the app and the version that it replaces', async () => {
    await pickSample(SAMPLE_APKS.update);

    expect(screen.getByLabelText('Install Pocket Notes?')).toHaveTextContent(
      /pocket-notes-3\.3\.0\.apk.*655\.4 kB.*3\.3\.0.*Replaces3\.2\.0/,
    );
  });

  test('suggests the bypass for a target SDK that Android blocks', async () => {
    await pickSample(SAMPLE_APKS.oldTarget);

    expect(screen.getByText(/targets SDK 22, which Android blocks/)).toBeOnTheScreen();
  });

  test('disables the bypass before Android 14', async () => {
    await pickSample(SAMPLE_APKS.oldTarget, createTestContext({ profile: 'xiaomi' }));

    expect(screen.getByRole('switch', { name: /^Bypass/ })).toBeDisabled();
    expect(screen.getByText(/Not needed before Android 14/)).toBeOnTheScreen();
  });

  test('says that the OBB files of an archive are not installed', async () => {
    await pickSample(SAMPLE_ARCHIVES.xapk);

    expect(screen.getByText(/OBB game data, which is not installed/)).toBeOnTheScreen();
  });

  test('names the cause and the file when it is empty', async () => {
    await pickSample(SAMPLE_APKS.empty);

    expect(screen.getByLabelText('Not installed')).toHaveTextContent(
      /empty\.apk.*This file is empty/,
    );
  });

  test('leads to Access while there is no channel', async () => {
    await renderApp('/apps', createTestContext({ scenario: 'fresh' }));

    await pressControl('Install APK, needs access');

    expect(screen).toHavePathname('/access');
  });

  test('deletes the picked copy when the confirmation is dismissed', async () => {
    const context = await pickSample(SAMPLE_APKS.ordinary);

    await pressBackButton();

    expect(listLeftovers(context)).toEqual([]);
  });

  test('names a second phone in the confirmation and in the result', async () => {
    jest.useFakeTimers();
    const context = createOtgContext();
    await connectTarget(context, 'pixel');
    context.files.picker.presetAnswer(SAMPLE_APKS.update);
    await renderApp('/otg/SIMPIXEL7PRO001/apps', context);
    await pressControl('Install APK');
    expect(await screen.findByText('Install Pocket Notes on Pixel 7 Pro?')).toBeOnTheScreen();

    await pressControl('Install');

    expect(await screen.findByText('Pocket Notes installed on Pixel 7 Pro')).toBeOnTheScreen();
  });

  test('Cancel stops the upload and deletes both copies', async () => {
    const context = await pickSample(SAMPLE_APKS.ordinary);
    context.phone.state.faultMode = 'hang';
    await pressControl('Install');
    expect(screen.getByRole('progressbar', { name: 'Copying' })).toBeOnTheScreen();
    context.phone.state.faultMode = 'succeed';

    await pressControl('Cancel');

    expect(findInstallRecord(context.services)).toBeUndefined();
    expect(listLeftovers(context)).toEqual([]);
  });

  test('field case 10: a file name with shell characters installs and reaches no command', async () => {
    const { phone } = await confirmSample(SAMPLE_APKS.shellCharacters);

    expect(screen.getByText('My App installed')).toBeOnTheScreen();
    expect(JSON.stringify(phone.commandLog)).not.toMatch(/my app|\(1\)|x\.apk/i);
  });

  test.each([
    ['Retry with bypass', SAMPLE_APKS.oldTarget, BYPASS_FLAG],
    ['Install test build', SAMPLE_APKS.testOnly, '-t'],
  ])('field case 11: "%s" installs in one tap', async (label, sample, flag) => {
    const context = await confirmSample(sample);

    await pressControl(label);
    await advanceTime();

    expect(findInstallRecord(context.services)).toMatchObject({
      command: expect.stringContaining(` ${flag} `),
      status: 'ok',
    });
    expect(listLeftovers(context)).toEqual([]);
  });

  test('deletes the picked copy when a retry is declined', async () => {
    const context = await confirmSample(SAMPLE_APKS.testOnly);

    await pressControl('Close');

    expect(listLeftovers(context)).toEqual([]);
  });

  test('a restricted install leads to Developer options', async () => {
    const context = createTestContext();
    context.phone.state.behavior.canInstallFromShell = false;
    await confirmSample(SAMPLE_APKS.ordinary, context);

    await pressControl('Open Developer options');

    expect(context.openedScreens).toHaveLength(1);
  });

  test.each([
    ['MISSING_SPLIT', /other splits are missing\. Pick the complete/],
    ['USER_RESTRICTED', /prompt was declined\. Turn on “Install via USB”/],
    ['VERSION_DOWNGRADE', /newer version of this app is installed\. Pick a newer file/],
    ['UPDATE_INCOMPATIBLE', /different key\. Get this update from the same source/],
    ['NO_MATCHING_ABIS', /another kind of processor\. Download the build/],
    ['INSUFFICIENT_STORAGE', /too little free space\. Free some space/],
    ['NEW_CODE', /Android refused to install this app.*Failure \[INSTALL_FAILED_NEW_CODE\]/],
  ])('field case 12: INSTALL_FAILED_%s is explained', async (code, expectedText) => {
    const context = createTestContext();
    const stdout = `Failure [INSTALL_FAILED_${code}]\n`;
    context.phone.scriptReply('pm install', { exitCode: 1, stdout });

    await confirmSample(SAMPLE_APKS.ordinary, context);

    expect(screen.getByLabelText('Not installed')).toHaveTextContent(expectedText);
  });
});

describe('package lists', () => {
  async function chooseListAction(label, context = createTestContext()) {
    await renderApp('/apps', context);
    await pressControl('Lists and history');
    await pressControl(label);
  }

  test('a pasted list selects its apps', async () => {
    jest
      .mocked(getStringAsync)
      .mockResolvedValue('com.example.news\r\npm disable com.example.feed');

    await chooseListAction(/^Paste list/);

    expect(screen.getByText('Disable 2 apps?')).toBeOnTheScreen();
  });

  test('pasted text without a list names the cause', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Buy milk');

    await chooseListAction(/^Paste list/);

    expect(screen.getByText(/^This text names no apps to disable or remove\.$/)).toBeOnTheScreen();
  });

  test('"Copy list" puts the disabled apps on the clipboard', async () => {
    const context = createTestContext();
    context.phone.state.packages['com.example.news'].enabled = false;

    await chooseListAction(/^Copy list/, context);

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('\ncom.example.news\n'));
  });
});
