import { CREW, MEMBERS, STAFF } from '#domain/roles.js';

// Who a screen is for: the four roles, someone with no business yet, and someone signed out.
export { CREW, MEMBERS, STAFF };
export const CUSTOMER = ['customer'];
export const NEWCOMER = ['newcomer'];
export const SIGNED_IN = [...MEMBERS, ...NEWCOMER];
export const VISITOR = ['visitor'];
export const EVERYONE = [...SIGNED_IN, ...VISITOR];

export const audienceOf = ({ token, role }) => (token ? (role ?? 'newcomer') : 'visitor');
