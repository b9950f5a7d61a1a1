import { startPostgres } from './postgresServer';
import { programs } from './programs';

export default async function setup(project) {
  if (!programs.postgres) {
    if (process.env.CI) {
      throw new Error('postgres is not installed');
    }
    return undefined;
  }
  const server = await startPostgres();
  project.provide('postgresUrl', server.url);
  return () => server.remove();
}
