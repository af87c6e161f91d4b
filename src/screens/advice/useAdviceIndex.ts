import { useEffect, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { AdviceIndex } from '../../content/advice/search/AdviceIndex';

/** Builds the index after the first render. Null until it is ready. */
export function useAdviceIndex(): AdviceIndex | null {
  const { clock } = useServices().devices;
  const [index, setIndex] = useState<AdviceIndex | null>(null);
  useEffect(() => {
    void AdviceIndex.build(clock).then(setIndex);
  }, [clock]);
  return index;
}
