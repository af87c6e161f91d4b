export interface Licence {
  kind: 'model' | 'library';
  name: string;
  /** An SPDX identifier. */
  licenceId: string;
  sourceUrl: string;
  /** Null when the package ships no licence file. */
  text: string | null;
}
