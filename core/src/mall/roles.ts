import { roles, type Membership, type Role } from './records';

type Standing = Pick<Membership, 'role' | 'status'>;

/** Each role can do all that the ones before it can. */
export const hasRole = ({ role, status }: Standing, needed: Role): boolean =>
  status === 'active' && roles.indexOf(role) >= roles.indexOf(needed);

export const worksAtMall = (membership: Standing): boolean => hasRole(membership, 'staff');
