import {randomUUID} from 'node:crypto';
import {removeDiacritics, type CountyCode, type ExpertType} from '@hotar/core';

import type {Context} from '../../src/context';
import {saveExpert} from '../../src/experts/repository';
import {pushItems} from '../../src/items/push';
import {createReport} from '../../src/reports/createReport';
import {createItemWrite, createRectangle} from '../itemWrites';
import type {SeededUserIds} from './accounts';

/** All fictional. Covasna has a surveyor and no notary. */
const EXPERTS: [ExpertType, CountyCode, name: string][] = [
  ['surveyor', 'BV', 'Borna Veche Cadastru'],
  ['surveyor', 'BV', 'Jalon și Ruletă Topografie'],
  ['surveyor', 'BV', 'Stereo Plan Măsurători'],
  ['surveyor', 'BV', 'Șapte Hotare Topo'],
  ['surveyor', 'BV', 'Țăruș Cadastru'],
  ['surveyor', 'CJ', 'Meridian Nord Cadastru'],
  ['surveyor', 'CV', 'Trepied Topo'],
  ['surveyor', 'B', 'Reper Zero Topografie'],
  ['lawyer', 'BV', 'Cabinet de avocat Cumpăna'],
  ['lawyer', 'CJ', 'Cabinet de avocat Temei'],
  ['lawyer', 'B', 'Societatea de avocați Zapis'],
  ['architect', 'BV', 'Atelier Pridvor'],
  ['architect', 'CJ', 'Atelier Cerdac'],
  ['architect', 'B', 'Studio Șindrilă'],
  ['notary', 'BV', 'Birou notarial Hrisov'],
  ['notary', 'CJ', 'Birou notarial Pecete'],
  ['notary', 'B', 'Birou notarial Înscris'],
];

async function seedExperts({pool}: Context, moderatorId: string) {
  for (const [index, [type, countyCode, name]] of EXPERTS.entries()) {
    const domain = removeDiacritics(name)
      .toLowerCase()
      .split(' ')
      .slice(-2)
      .join('-');
    await saveExpert(pool, moderatorId, {
      id: randomUUID(),
      type,
      name,
      countyCode,
      phone: `0700 000 ${101 + index}`,
      email: `contact@${domain}.example`,
      active: true,
    });
  }
}

/** A parcel that lies over its western neighbours, one report short of being hidden. */
async function seedReportedParcel(context: Context, userIds: SeededUserIds) {
  const parcel = createItemWrite({
    name: 'Fâneața din luncă',
    landUse: 'pasture',
    visibility: 'public',
    vertices: createRectangle({
      northM: 50,
      eastM: -150,
      widthM: 56,
      heightM: 62,
    }),
  });
  await pushItems(context.pool, userIds.neighbor3, [parcel]);
  await createReport(context, userIds.neighbor1, {
    itemId: parcel.id,
    reason: 'overlaps_my_land',
    text: 'Intră cam 15 metri în lotul meu, peste capătul dinspre drum.',
  });
  await createReport(context, userIds.neighbor2, {
    itemId: parcel.id,
    reason: 'wrong_location',
    text: 'Fâneața aceasta este dincolo de pârâu, nu aici.',
  });
}

export async function seedCommunity(
  context: Context,
  userIds: SeededUserIds,
): Promise<void> {
  await seedExperts(context, userIds.moderator);
  await seedReportedParcel(context, userIds);
}
