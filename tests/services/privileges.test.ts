import { createServices } from '@/services/createServices';

import { createTestContext } from '../support/testContext';

test('does not run su before the user checks root', async () => {
  const { services, phone } = createTestContext({ scenario: 'root' });

  expect(await services.privilegeService.getChannel()).toBe('none');
  expect(phone.commandLog).toEqual([]);
});

test('uses root after a relaunch without probing su again', async () => {
  const { services, ports, phone } = createTestContext({ scenario: 'root' });
  await services.privilegeService.checkRoot();

  const channel = await createServices(ports).privilegeService.getChannel();

  expect(channel).toBe('root');
  expect(phone.commandLog).toEqual(['id']);
});

test('prefers Shizuku to root', async () => {
  const { services, access } = createTestContext();
  access.setRootPolicy('granted');

  await services.privilegeService.checkRoot();

  expect(await services.privilegeService.getChannel()).toBe('shizuku');
});

test.each(['absent', 'denied'])('reports root policy %s as rootUnavailable', async (rootPolicy) => {
  const { services, access } = createTestContext({ scenario: 'fresh' });
  access.setRootPolicy(rootPolicy);

  await expect(services.privilegeService.checkRoot()).rejects.toMatchObject({
    reason: 'rootUnavailable',
  });
});

test('stops using root once the root manager revokes it', async () => {
  const { services, shell, access } = createTestContext({ scenario: 'root' });
  await services.privilegeService.checkRoot();
  access.setRootPolicy('denied');

  await expect(services.executor.executeCommand(shell, 'true')).rejects.toMatchObject({
    reason: 'channelLost',
  });

  expect(await services.privilegeService.getChannel()).toBe('none');
});

test('reconnects when Shizuku starts again', async () => {
  const { services, access } = createTestContext();
  access.stopShizuku();

  access.startShizuku();

  expect(await services.privilegeService.getChannel()).toBe('shizuku');
});
