import { shareAsync } from 'expo-sharing';
import { createDeviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it.each([
  ['text/plain', 'public.plain-text'],
  ['application/pdf', 'com.adobe.pdf'],
  ['application/zip', 'public.zip-archive'],
  ['image/jpeg', 'public.jpeg'],
] as const)('shares %s as %s', async (mimeType, UTI) => {
  await createDeviceSharing().shareFile('file:///a', { mimeType, title: 'Teilen' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///a', {
    mimeType,
    UTI,
    dialogTitle: 'Teilen',
  });
});

it('passes a failure on to the caller', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('not readable'));

  await expect(
    createDeviceSharing().shareFile('file:///a', { mimeType: 'image/png', title: 'Teilen' }),
  ).rejects.toThrow('not readable');
});
