import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** The service ends a query after 60 s; the rest is for the download. */
const TIMEOUT_MS = 90_000;
/** Wikimedia refuses requests from a generic user agent. */
const USER_AGENT = 'SafeDrivingAssistant/1.0 (facility list generator)';

export async function fetchFacilitiesCsv(endpoint: string): Promise<string> {
  const query = await readFile(path.join(__dirname, 'facilities.rq'), 'utf8');
  try {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: { Accept: 'text/csv', 'User-Agent': USER_AGENT },
      body: new URLSearchParams({ query }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`HTTP ${response.status} ${response.statusText}`);
    return await response.text();
  } catch (error) {
    // fetch reports every network error as "fetch failed" and puts the reason in `cause`.
    const { message, cause } = error as Error & { cause?: Error };
    throw new Error(`The query to ${endpoint} failed: ${cause?.message ?? message}.`, { cause: error });
  }
}
