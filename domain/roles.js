export const STAFF = ['owner', 'admin'];
export const CREW = [...STAFF, 'driver'];
export const MEMBERS = [...CREW, 'customer'];

export const isStaff = (role) => STAFF.includes(role);
