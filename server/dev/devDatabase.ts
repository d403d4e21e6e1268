import {getBoundariesTemplate} from './boundaryTemplates';
import {
  createDatabase,
  createTemporaryDatabase,
  getDatabaseUrl,
} from './databases';
import {hasReferenceData} from './referenceData';

/** Real and approximate boundaries get separate databases, so that the setting always takes effect. */
export const DEV_DATABASE_NAME =
  process.env.DEV_DATABASE_NAME ||
  (hasReferenceData ? 'hotar_dev_reference' : 'hotar_dev');

/** With DEV_DATABASE_TEMPORARY, the database has a unique name and `release` drops it. */
export async function openDevDatabase(): Promise<{
  url: string;
  release(): Promise<void>;
}> {
  const template = getBoundariesTemplate();
  if (process.env.DEV_DATABASE_TEMPORARY) {
    const {url, drop} = await createTemporaryDatabase(template);
    return {url, release: drop};
  }
  await createDatabase(DEV_DATABASE_NAME, template);
  return {url: getDatabaseUrl(DEV_DATABASE_NAME), release: async () => {}};
}
