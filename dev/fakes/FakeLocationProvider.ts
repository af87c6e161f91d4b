import type { LocationFix, LocationProvider, LocationServiceState } from '../../src/devices/LocationProvider';
import { FakeStream } from './FakeStream';

export class FakeLocationProvider extends FakeStream<LocationFix> implements LocationProvider {
  serviceState: LocationServiceState = 'on';

  async getServiceState(): Promise<LocationServiceState> {
    return this.serviceState;
  }
}
