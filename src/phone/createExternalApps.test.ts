import { Linking, Share } from 'react-native';
import { startPhone } from './testing/startPhone';

const CLIP_URI = 'file:///App%20Data/private/files/clips/a.mp4';

test('opening a URL rejects when no app takes it', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));
  await expect(startPhone('android').devices.externalApps.openUrl('tel:110')).rejects.toThrow('No activity');
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await startPhone('ios').devices.externalApps.shareText('35.17, 136.88');
  expect(share).toHaveBeenCalledWith({ message: '35.17, 136.88' });
});

test('shares a clip as an MP4', async () => {
  const { phone, devices } = startPhone('android');
  await devices.externalApps.shareVideo('clips/a.mp4');
  expect(phone.system.shareAsync).toHaveBeenCalledWith(
    CLIP_URI,
    expect.objectContaining({ mimeType: 'video/mp4' }),
  );
});

test('saves a clip to the photo library with write access only', async () => {
  const { phone, devices } = startPhone('ios');
  expect(await devices.externalApps.saveVideoToPhotoLibrary('clips/a.mp4')).toBe('saved');
  expect(phone.system.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(phone.system.Asset.create).toHaveBeenCalledWith(CLIP_URI);
});

test('saves nothing when the photo library is refused', async () => {
  const { phone, devices } = startPhone('ios');
  phone.system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await devices.externalApps.saveVideoToPhotoLibrary('clips/a.mp4')).toBe('permissionDenied');
  expect(phone.system.Asset.create).not.toHaveBeenCalled();
});
