import facilities from '../../../src/content/data/facilities.json';
import { FACILITY_TYPES } from '../../../src/content/facilities/Facility';
import { adviceMessages } from '../../../src/i18n/messages/adviceMessages';
import type { ActContext, ScreenshotState } from '../ScreenshotState';

const END_OF_ARTICLE_DP = 5_000;

async function search({ services, devices, type }: ActContext, query: string): Promise<void> {
  services.navigation.selectTab('advice');
  await type(adviceMessages[devices.language].searchPlaceholder, query);
}

function openArticle({ services }: ActContext, articleId: string): void {
  services.navigation.push({ name: 'article', articleId });
}

export const states: ScreenshotState[] = [
  {
    name: 'list',
    orientations: ['portrait', 'landscape'],
    act: ({ services }) => services.navigation.selectTab('advice'),
  },
  {
    name: 'results',
    act: (context) => search(context, context.devices.language === 'ja' ? 'ばってりー' : 'batery'),
  },
  { name: 'no-results', act: (context) => search(context, 'xqzzy') },
  {
    name: 'matches-elsewhere',
    async act(context) {
      await search(context, 'tsunami');
      await context.tap(adviceMessages[context.devices.language].categories.tyres);
    },
  },
  {
    name: 'indexing',
    act(context) {
      context.devices.clock.yieldToEventLoop = () => new Promise(() => {});
      return search(context, 'battery');
    },
  },
  {
    name: 'article',
    orientations: ['portrait', 'landscape'],
    act: (context) => openArticle(context, 'flat-battery'),
  },
  { name: 'article-urgent', act: (context) => openArticle(context, 'first-aid') },
  {
    name: 'article-calls',
    async act(context) {
      openArticle(context, 'accident-first-steps');
      // Unlike a scroll, a tap waits until the screen has slid in.
      await context.tap(adviceMessages[context.devices.language].calls);
      await context.scroll(END_OF_ARTICLE_DP);
    },
  },
  {
    name: 'article-offline-without-dialler',
    prepare({ devices }) {
      devices.status.isOnline.set(false);
      devices.externalApps.error = new Error('No application handles tel: URLs.');
    },
    async act(context) {
      openArticle(context, 'level-crossing');
      await context.tap('110');
      await context.scroll(END_OF_ARTICLE_DP);
    },
  },
  ...FACILITY_TYPES.map((type): ScreenshotState => ({
    name: `facility-${type.replace(/[A-Z]/, '-$&').toLowerCase()}`,
    orientations: type === 'restArea' ? ['portrait', 'landscape'] : ['portrait'],
    position: facilities.find((facility) => facility.type === type),
    act: ({ devices }) => devices.clock.advanceBy(5_000),
  })),
];
