import type { AdviceArticle } from './AdviceArticle';
import { getArticles } from './getArticles';

export function getArticle(articleId: string): AdviceArticle {
  const article = getArticles().find(({ id }) => id === articleId);
  if (!article) throw new Error(`No advice article has the id "${articleId}".`);
  return article;
}
