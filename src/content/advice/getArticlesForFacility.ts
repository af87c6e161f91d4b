import type { FacilityType } from '../facilities/Facility';
import type { AdviceArticle } from './AdviceArticle';
import { getArticles } from './getArticles';

/** One to three articles, which the content tests ensure. Prevention precedes the common troubles. */
export function getArticlesForFacility(type: FacilityType): AdviceArticle[] {
  return getArticles()
    .filter(({ facilityTypes }) => facilityTypes.includes(type))
    .sort((first, second) => Number(first.isCommon) - Number(second.isCommon));
}
