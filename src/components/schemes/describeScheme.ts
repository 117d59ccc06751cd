import type { TFunction } from 'i18next';

import type { Scheme, Trade } from '../../api/types';

export const SCHEME_FACTS = ['cost', 'eligibility', 'enrolment'] as const;

export function getSchemeHint(scheme: Scheme, trade: Trade | undefined, t: TFunction): string {
  const isTradeRule = scheme.hintRule === 'construction_trade';
  if (!scheme.mayQualify)
    return t(isTradeRule ? 'schemes.notConstruction' : 'schemes.wageAboveLimit');
  const hint = t(`schemes.items.${scheme.id}.hint`);
  return isTradeRule && trade ? `${hint} · ${t(`trades.${trade}`)}` : hint;
}

/** Returns the card's sentences in reading order. */
export function listSchemeSentences(scheme: Scheme, t: TFunction): string[] {
  return [
    t(`schemes.items.${scheme.id}.name`),
    t(`schemes.items.${scheme.id}.benefit`),
    ...SCHEME_FACTS.map(
      (fact) => `${t(`schemes.facts.${fact}`)}: ${t(`schemes.items.${scheme.id}.${fact}`)}`,
    ),
    getSchemeHint(scheme, undefined, t),
  ];
}
