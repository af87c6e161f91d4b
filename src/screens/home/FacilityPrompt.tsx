import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { FacilitySheet } from '../advice/FacilitySheet';

export function FacilityPrompt(): ReactElement | null {
  const { whereabouts } = useServices();
  const nearby = useStore(whereabouts.store, (state) => state.nearbyFacility);
  return nearby && <FacilitySheet {...nearby} onClose={() => whereabouts.dismissFacility()} />;
}
