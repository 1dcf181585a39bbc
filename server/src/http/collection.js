import { nameSearch } from '@proof/domain/schemas/search';

/**
 * The routes of a setup collection. Each of `list`, `read`, `create`, `change` and `remove` that is given becomes
 * one, and is `{access, act}` with the schema of its query or body.
 */
export function collection(url, [one, many], { list, read, create, change, remove }) {
  const single = `${url}/:id`;
  return [
    list && {
      method: 'GET',
      url,
      summary: `List ${many}`,
      access: list.access,
      query: list.query ?? nameSearch,
      handler: ({ deps, actor, query }) => list.act(deps, actor, query),
    },
    read && {
      method: 'GET',
      url: single,
      summary: `Read ${one}`,
      access: read.access,
      handler: ({ deps, actor, params }) => read.act(deps, actor, params.id),
    },
    create && {
      method: 'POST',
      url,
      summary: `Create ${one}`,
      access: create.access,
      body: create.body,
      status: 201,
      handler: ({ deps, actor, body }) => create.act(deps, actor, body),
    },
    change && {
      method: 'PATCH',
      url: single,
      summary: `Change ${one}`,
      access: change.access,
      body: change.body,
      handler: ({ deps, actor, params, body }) => change.act(deps, actor, params.id, body),
    },
    remove && {
      method: 'DELETE',
      url: single,
      summary: `Remove ${one}`,
      access: remove.access,
      handler: ({ deps, actor, params }) => remove.act(deps, actor, params.id),
    },
  ].filter(Boolean);
}
