import accidents from '../data/advice/accidents.json';
import battery from '../data/advice/battery.json';
import brakes from '../data/advice/brakes.json';
import disasters from '../data/advice/disasters.json';
import electric from '../data/advice/electric.json';
import engine from '../data/advice/engine.json';
import expressway from '../data/advice/expressway.json';
import fuel from '../data/advice/fuel.json';
import health from '../data/advice/health.json';
import keys from '../data/advice/keys.json';
import road from '../data/advice/road.json';
import tyres from '../data/advice/tyres.json';
import warningLights from '../data/advice/warningLights.json';
import weather from '../data/advice/weather.json';
import type { AdviceArticle, AdviceCategory } from './AdviceArticle';

/** The common troubles first, then the rest. With `category`, its own articles precede related ones. */
export function getArticles(category: AdviceCategory | null = null): AdviceArticle[] {
  const articles = [
    battery,
    tyres,
    engine,
    keys,
    accidents,
    expressway,
    warningLights,
    fuel,
    brakes,
    road,
    weather,
    disasters,
    health,
    electric,
  ].flat() as AdviceArticle[];
  if (category === null) return moveToFront(articles, ({ isCommon }) => isCommon);
  return moveToFront(
    articles.filter(({ categories }) => categories.includes(category)),
    ({ categories }) => categories[0] === category,
  );
}

function moveToFront(
  articles: AdviceArticle[],
  isMatch: (article: AdviceArticle) => boolean,
): AdviceArticle[] {
  return [...articles.filter(isMatch), ...articles.filter((article) => !isMatch(article))];
}
