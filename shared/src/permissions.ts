import { OWNER_FIELDS, type CollectionName, type RecordTypes } from './collections';
import { getActiveFilters, type FieldName, type QueryDefinition } from './query';
import { MANAGER_ROLES, type Role } from './roles';

export interface Viewer {
  id: string;
  role: Role;
}

/** True for Admins too: an Admin can do all that a Manager can. */
export function isManager(viewer: Viewer): boolean {
  return MANAGER_ROLES.includes(viewer.role);
}

export function isAdmin(viewer: Viewer): boolean {
  return viewer.role === 'Admin';
}

export function canAccessRecord<Name extends CollectionName>(
  viewer: Viewer,
  collection: Name,
  record: RecordTypes[Name],
): boolean {
  const ownerField = OWNER_FIELDS[collection];
  return !ownerField || isManager(viewer) || Reflect.get(record, ownerField) === viewer.id;
}

/** Adds the owner filter that the security rules require of a Trader's query. */
export function restrictQueryToViewer<Name extends CollectionName>(
  query: QueryDefinition<Name>,
  viewer: Viewer,
): QueryDefinition<Name> {
  const ownerField = OWNER_FIELDS[query.collection] as FieldName<Name> | undefined;
  const filters = getActiveFilters(query);
  if (!ownerField || isManager(viewer)) return { ...query, filters };
  const otherFilters = filters.filter(([field]) => field !== ownerField);
  return { ...query, filters: [...otherFilters, [ownerField, '==', viewer.id]] };
}
