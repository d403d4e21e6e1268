import {convertToSingleLine, type ExportItem} from '../export';
import {
  formatArea,
  formatAreaUncertainty,
  formatHectares,
  formatLength,
  LAND_USE_LABELS,
  type Language,
} from '../formatting';
import {
  calculateArea,
  calculatePerimeter,
  estimateAreaUncertainty,
} from '../geometry';
import {getCountyName, type LandUse} from '../validation';

export interface Fact {
  label: string;
  value: string;
}

const LABELS = {
  ro: {
    name: 'Denumire',
    city: 'Localitate (UAT)',
    ownerNames: 'Proprietari',
    landUse: 'Categoria de folosință',
    blockNumber: 'Tarla',
    plotNumber: 'Parcelă',
    cadastralNumber: 'Număr cadastral',
    deedArea: 'Suprafața din acte',
    area: 'Suprafața măsurată',
    uncertainty: 'Incertitudinea suprafeței',
    estimate: 'estimată la',
    perimeter: 'Perimetru',
  },
  en: {
    name: 'Name',
    city: 'City',
    ownerNames: 'Owners',
    landUse: 'Land use',
    blockNumber: 'Block (tarla)',
    plotNumber: 'Plot (parcelă)',
    cadastralNumber: 'Cadastral number',
    deedArea: 'Area in the deed',
    area: 'Measured area',
    uncertainty: 'Area uncertainty',
    estimate: 'estimated at',
    perimeter: 'Perimeter',
  },
};

/** The symbols of Romanian cadastral documents. */
const LAND_USE_SYMBOLS: Record<LandUse, string | null> = {
  arable: 'A',
  pasture: 'P',
  'built-up': 'CC',
  forest: 'PD',
  other: null,
};

export const BUCHAREST_COUNTY_CODE = 'B';

/** `județul Brașov`, `Brașov County`; Bucharest is not a county. */
export function formatCounty(countyCode: string, language: Language): string {
  if (countyCode === BUCHAREST_COUNTY_CODE) {
    return language === 'ro' ? 'municipiul București' : 'Bucharest';
  }
  const name = getCountyName(countyCode);
  return language === 'ro' ? `județul ${name}` : `${name} County`;
}

function formatLandUse(landUse: LandUse, language: Language): string {
  const label = LAND_USE_LABELS[language][landUse];
  const symbol = LAND_USE_SYMBOLS[landUse];
  return symbol ? `${label} (${symbol})` : label;
}

/** A parcel's area, its uncertainty and the perimeter; empty for a point. */
export function createMeasurementFacts(
  {kind, vertices}: ExportItem,
  language: Language,
): Fact[] {
  if (kind === 'point') {
    return [];
  }
  const labels = LABELS[language];
  const areaM2 = calculateArea(vertices);
  const uncertaintyM2 = estimateAreaUncertainty(vertices);
  return [
    {
      label: labels.area,
      value: `${formatArea(areaM2, language)} (${formatHectares(areaM2, language)})`,
    },
    {
      label: labels.uncertainty,
      value: `${labels.estimate} ${formatAreaUncertainty(uncertaintyM2, language)}`,
    },
    {
      label: labels.perimeter,
      value: formatLength(calculatePerimeter(vertices), language),
    },
  ];
}

/** The fields that identify the land, as far as given. The note is left out. */
export function createItemFacts(item: ExportItem, language: Language): Fact[] {
  const labels = LABELS[language];
  const {cityName, countyCode, landUse, deedAreaM2} = item;
  const entries: [string, string | null | undefined][] = [
    [labels.name, item.name],
    [
      labels.city,
      cityName &&
        countyCode &&
        `${cityName}, ${formatCounty(countyCode, language)}`,
    ],
    [labels.ownerNames, item.ownerNames],
    [labels.landUse, landUse && formatLandUse(landUse, language)],
    [labels.blockNumber, item.blockNumber],
    [labels.plotNumber, item.plotNumber],
    [labels.cadastralNumber, item.cadastralNumber],
    [labels.deedArea, deedAreaM2 ? formatArea(deedAreaM2, language) : null],
  ];
  return [
    ...entries.flatMap(([label, value]) =>
      value ? [{label, value: convertToSingleLine(value)}] : [],
    ),
    ...createMeasurementFacts(item, language),
  ];
}
