// Writes the result of a request into the cached lists and details, so it shows without waiting for a
// refetch, which can be slow or fail.
import { buildQueryKey } from './query-client';

const EMPTY_PAGES = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

async function updateQueries(queryClient, filters, transformData) {
  // A request in flight may have been answered before the write, and would overwrite the update.
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData(filters, transformData);
}

function transformPageItems(data, transformItems) {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: transformItems(page.items, index) })),
  };
}

function upsertPageItem(data, record) {
  const isListed = data.pages.some(({ items }) => items.some(({ id }) => id === record.id));
  if (isListed) {
    return transformPageItems(data, (items) => items.map((item) => (item.id === record.id ? record : item)));
  }
  return transformPageItems(data, (items, pageIndex) => (pageIndex === 0 ? [record, ...items] : items));
}

/** Returns true when GET /defects with these parameters lists a defect that the user has just reported. */
export function includesNewReports({ filter, status }) {
  return filter !== 'assigned' && (status === null || status === 'open');
}

export function cacheNewDefect(queryClient, scope, defect) {
  const filters = {
    queryKey: buildQueryKey(scope, '/defects', 'pages'),
    predicate: ({ queryKey }) => includesNewReports(queryKey.at(-1)),
  };
  return updateQueries(queryClient, filters, (data = EMPTY_PAGES) => upsertPageItem(data, defect));
}

/** The response to a repeated write is the stored original, which can be older than the cached detail. */
export function cacheDefectDetail(queryClient, scope, defect) {
  return updateQueries(
    queryClient,
    { queryKey: buildQueryKey(scope, `/defects/${defect.id}`) },
    (cachedDefect) => (cachedDefect?.events.length > defect.events.length ? cachedDefect : defect),
  );
}

export function cacheNewPost(queryClient, scope, post) {
  return updateQueries(queryClient, { queryKey: buildQueryKey(scope, '/comments') }, (data = EMPTY_PAGES) =>
    upsertPageItem(data, post),
  );
}

export function removeCachedPost(queryClient, scope, post) {
  return updateQueries(queryClient, { queryKey: buildQueryKey(scope, '/comments') }, (data) =>
    transformPageItems(data, (items) => items.filter(({ id }) => id !== post.id)),
  );
}
