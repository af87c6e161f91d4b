import type { Language } from '../../devices/Speaker';
import insurers from '../data/insurers.json';

interface Insurer {
  /** Stored in Settings.insurerId, so it never changes. */
  id: string;
  name: Record<Language, string>;
  websiteUrl: string;
  /** The insurer's page for policyholders' accounts and procedures; absent when none could be verified. */
  accountUrl?: string;
}

/** Japanese motor insurers and mutual aid societies, in the kana order of their Japanese names. */
export function getInsurers(): readonly Insurer[] {
  return insurers;
}
