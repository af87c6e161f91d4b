import type { Messages } from './defineMessages';
import { useLanguage } from './useLanguage';

export function useMessages<Catalog>(messages: Messages<Catalog>): Catalog {
  return messages[useLanguage()];
}
