import { useEffect, useState } from 'react';
import { requestWhenUndetermined } from '../../app/requestWhenUndetermined';
import { useServices } from '../../app/ServicesContext';
import { useObservableValue } from '../../components/useObservableValue';
import { MountCheckCamera } from '../../drive/MountCheckCamera';

/** Holds the camera while the screen is in front, and reopens it upright when the screen turns. */
export function useMountCheckCamera(isActive: boolean, isLandscape: boolean): MountCheckCamera {
  const { devices, navigation } = useServices();
  const isInForeground = useObservableValue(devices.status.isInForeground);
  const [camera] = useState(() => new MountCheckCamera(devices.camera));
  const [isPermitted, setIsPermitted] = useState(false);

  useEffect(() => {
    void requestWhenUndetermined(devices.permissions, 'camera').then((state) => {
      if (state === 'granted') setIsPermitted(true);
      else navigation.replace({ name: 'permissionHelp', problem: 'cameraDenied' });
    });
  }, [devices, navigation]);

  useEffect(() => {
    if (!isPermitted || !isActive || !isInForeground) return undefined;
    void camera.open();
    return () => void camera.close();
  }, [camera, isActive, isInForeground, isLandscape, isPermitted]);
  return camera;
}
