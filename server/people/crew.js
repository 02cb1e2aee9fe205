import { CREW } from '#domain/roles.js';

/** The members who can drive. */
export const crewOf = ({ db, business }) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name', 'phone', 'email', 'role'])
    .where('businessId', '=', business.id)
    .where('role', 'in', CREW)
    .where('status', '=', 'active');

/** One of them, as `{id, name}`, or undefined. */
export const findCrewMember = (scope, userId) =>
  crewOf(scope).clearSelect().select(['users.id', 'name']).where('userId', '=', userId).executeTakeFirst();
