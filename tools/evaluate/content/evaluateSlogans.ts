import path from 'node:path';
import { getSlogan } from '../../../src/content/slogans/getSlogan';
import { readCsv } from '../../recording/readCsv';
import type { EvaluationContext, Result } from '../Evaluation';
import { createPassCountResult } from './createPassCountResult';

export function evaluateSlogans({ dataDirectory }: EvaluationContext): Result[] {
  const outcomes = readCsv(
    path.join(dataDirectory, 'content/slogans.csv'),
    ['prefectureCode', 'text', 'issuer', 'isIssuerInferred'],
    (row) => {
      const slogan = getSlogan(row.getText('prefectureCode'));
      const expectedIssuer = row.getText('isIssuerInferred') === 'true' ? undefined : row.getText('issuer');
      return slogan?.text === row.getText('text') && slogan.issuer === expectedIssuer;
    },
  );
  return [createPassCountResult('slogans', 'text and issuer as in the source', outcomes)];
}
