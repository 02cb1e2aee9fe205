export const STAFF = ['owner', 'admin'];
export const CREW = [...STAFF, 'driver'];
export const MEMBERS = [...CREW, 'customer'];

export const isStaff = (role) => STAFF.includes(role);

/** The roles that someone may invite and remove. */
export const rolesManagedBy = (role) => ({ owner: ['driver', 'admin'], admin: ['driver'] })[role] ?? [];
