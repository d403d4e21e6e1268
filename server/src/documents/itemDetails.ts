import {
  createItemFacts,
  formatParcelId,
  type Fact,
  type Language,
} from '@hotar/core';

import type {Item} from '../items/schemas';
import {DOCUMENT_TEXTS, formatDate} from './texts';

/** The date of the latest vertex. */
export function createMeasurementDateFact(
  {vertices}: Item,
  language: Language,
): Fact {
  const latestTimeMs = Math.max(
    ...vertices.map(({capturedAt}) => Date.parse(capturedAt)),
  );
  return {
    label: DOCUMENT_TEXTS[language].measuredOn,
    value: formatDate(new Date(latestTimeMs), language),
  };
}

/** All of an item's information, for documents whose title already gives its name. */
export function createItemDetails(item: Item, language: Language): Fact[] {
  const texts = DOCUMENT_TEXTS[language];
  return [
    ...createItemFacts({...item, name: ''}, language),
    createMeasurementDateFact(item, language),
    {
      label: texts.itemId,
      value: `${formatParcelId(item.id)} (${texts.notCadastral})`,
    },
    ...(item.note ? [{label: texts.note, value: item.note}] : []),
  ];
}
