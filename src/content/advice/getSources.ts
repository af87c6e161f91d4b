import sources from '../data/advice/sources.json';
import type { AdviceArticle, Localized } from './AdviceArticle';

interface AdviceSource {
  id: string;
  name: Localized<string>;
  url: string | null;
}

export function getSources(article: AdviceArticle): AdviceSource[] {
  return article.sourceIds.flatMap((sourceId) => sources.filter(({ id }) => id === sourceId));
}
