import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { FacilitySheet } from '../advice/FacilitySheet';

export function FacilityPrompt(): ReactElement | null {
  const { locationMonitor } = useServices();
  const nearby = useStore(locationMonitor.store, (state) => state.nearbyFacility);
  return nearby && <FacilitySheet {...nearby} onClose={() => locationMonitor.dismissFacility()} />;
}
