import { runInTransaction } from '../../server/src/database/transaction.js';
import { insertCompany, insertMember, insertMembership } from '../fixtures/accounts.js';
import { insertLocation, insertTag } from '../fixtures/time-tracking.js';
import { SEED_COMPANIES } from './companies.js';
import { seedReviewCases } from './review-cases.js';
import { seedTeamContent } from './team-content.js';
import { seedWorkHistory } from './work-history.js';

/** Returns `{ company, members, locationByName }`. A user in `existingMembers` only gets a membership. */
async function seedCompany(database, definition, existingMembers, now) {
  const company = await insertCompany(database, definition);

  const locationByName = new Map();
  for (const name of definition.locationNames) {
    locationByName.set(name, await insertLocation(database, company, { name }));
  }

  const tags = [];
  for (const tagDefinition of definition.tags) {
    tags.push(await insertTag(database, locationByName.get(tagDefinition.locationName), tagDefinition));
  }

  const members = [];
  for (const { locationName, rota, ...account } of definition.members) {
    const existingMember = existingMembers.find(({ email }) => email === account.email);
    const member = existingMember
      ? await insertMembership(database, company, existingMember, account)
      : await insertMember(database, company, account);
    const location = locationByName.get(locationName);
    const tag = tags.find(({ locationId, active }) => active && locationId === location.id);
    await seedWorkHistory(database, { member, rota, location, tag }, now);
    members.push(member);
  }
  return { company, members, locationByName };
}

/** Inserts the sample data, with dates relative to `now`, unless the database already has a company. */
export async function seedEmptyDatabase(pool, { now, photoDirectory }) {
  const { rowCount } = await pool.query('SELECT FROM companies LIMIT 1');
  if (rowCount > 0) {
    return;
  }
  await runInTransaction(pool, async (client) => {
    const hotel = await seedCompany(client, SEED_COMPANIES.hotel, [], now);
    const facility = await seedCompany(client, SEED_COMPANIES.facility, hotel.members, now);
    await seedReviewCases(client, hotel, now);
    await seedTeamContent(client, { hotel, facility }, { now, photoDirectory });
  });
}
