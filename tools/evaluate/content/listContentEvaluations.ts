import type { Evaluation } from '../Evaluation';
import { evaluateFacilities } from './evaluateFacilities';
import { evaluateRegions } from './evaluateRegions';
import { evaluateSlogans } from './evaluateSlogans';

export function listContentEvaluations(): Evaluation[] {
  return [
    { name: 'content-regions', run: evaluateRegions },
    { name: 'content-slogans', run: evaluateSlogans },
    { name: 'content-facilities', run: evaluateFacilities },
  ];
}
